import {DEFAULT_PRAYER_SLOTS} from '../logic/prayers/prayerSlots';
import {DEFAULT_SETTINGS} from '../logic/settings/settings';

/** The content of a new database. */
export const EMPTY_DATA = {
  targets: [],
  revisions: [],
  logs: [],
  slotChecks: [],
  reminders: [],
  prayerSlots: DEFAULT_PRAYER_SLOTS,
  settings: DEFAULT_SETTINGS,
};
