import {
  DEFAULT_PRAYER_SLOTS,
  isSameSlot,
} from '../../../logic/prayers/prayerSlots';
import {
  prayerSlotTable,
  reminderTable,
  settingsTable,
  slotCheckTable,
} from '../tables';

export function createPreferenceQueries(execute) {
  return {
    async getSettings() {
      const [settings] = await settingsTable.selectRows(execute);
      return settings;
    },

    saveSettings: settings => settingsTable.replaceRows(execute, [settings]),

    /** Lists the ten slots in prayer order. */
    async listPrayerSlots() {
      const rows = await prayerSlotTable.selectRows(execute);
      return DEFAULT_PRAYER_SLOTS.map(slot =>
        rows.find(row => isSameSlot(row, slot)),
      );
    },

    replacePrayerSlots: slots => prayerSlotTable.replaceRows(execute, slots),

    listSlotChecks: () => slotCheckTable.selectRows(execute, 'ORDER BY rowid'),

    replaceSlotChecks: checks => slotCheckTable.replaceRows(execute, checks),

    listReminders: () =>
      reminderTable.selectRows(execute, 'ORDER BY hour, minute'),

    replaceReminders: reminders =>
      reminderTable.replaceRows(execute, reminders),
  };
}
