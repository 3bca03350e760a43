import {useState} from 'react';

import {useLocalizer, useSelector, useToday} from '../../contexts/StoreContext';
import {useRamadanPeriod} from '../../hooks/useRamadanPeriod';
import {addDays} from '../../logic/dates/calendarDates';
import {
  DEFAULT_RAMADAN_OPTIONS,
  getPresetPlan,
} from '../../logic/targets/presets';
import {validateSetupForm} from '../../logic/targets/validateSetupForm';

const DEFAULT_PLANNED_DAYS = 30;
const DEFAULT_PAGES_PER_DAY = 20;

/** Holds the fields of all three steps. `parameters` are the route's initial values. */
export function useSetupForm(parameters) {
  const {formatNumber} = useLocalizer();
  const today = useToday();
  const ramadanPeriod = useRamadanPeriod();
  const defaultTotalPages = useSelector(
    state => state.settings.defaultTotalPages,
  );

  function getPresetFields(
    presetKey,
    ramadanOptions = DEFAULT_RAMADAN_OPTIONS,
  ) {
    const {startDate, plannedDays} = getPresetPlan(presetKey, {
      today,
      ramadanPeriod,
      ramadanOptions,
    });
    return {
      mode: 'days',
      // The Ramadan plan keeps its date past midnight, so that it still ends with the month.
      startDate: presetKey === 'ramadan' ? startDate : null,
      plannedDaysText: formatNumber(plannedDays),
      ramadanOptions: presetKey === 'ramadan' ? ramadanOptions : null,
    };
  }

  const [isEdited, setIsEdited] = useState(false);
  const [fields, setFields] = useState(() => ({
    startPageText: formatNumber(parameters.startPage ?? 1),
    totalPagesText: formatNumber(parameters.totalPages ?? defaultTotalPages),
    pickedStart: null,
    mode: 'days',
    plannedDaysText: formatNumber(DEFAULT_PLANNED_DAYS),
    pagesPerDayText: formatNumber(DEFAULT_PAGES_PER_DAY),
    // Null dates follow today, also past midnight.
    startDate: null,
    endDate: null,
    ramadanOptions: null,
    ...(parameters.presetKey && getPresetFields(parameters.presetKey)),
  }));

  const startDate = fields.startDate ?? today;
  const endDate =
    fields.endDate ?? addDays(startDate, DEFAULT_PLANNED_DAYS - 1);
  const form = {...fields, startDate, endDate};

  function updateFields(changes) {
    setIsEdited(true);
    setFields(currentFields => ({...currentFields, ...changes}));
  }

  return {
    form,
    validation: validateSetupForm(form, today),
    isEdited,
    updatePages: updateFields,
    /** A schedule that the reader changes by hand is no longer the Ramadan plan. */
    updateSchedule: changes => updateFields({...changes, ramadanOptions: null}),
    applyPreset: (presetKey, ramadanOptions) =>
      setFields(currentFields => ({
        ...currentFields,
        ...getPresetFields(presetKey, ramadanOptions),
      })),
  };
}
