import {countRamadanPlanDays} from './ramadanPlan';

export const DEFAULT_RAMADAN_OPTIONS = {khatamCount: 1, spareDayCount: 0};
const PRESET_DAY_COUNTS = {month: 30, year: 365};

export function listPresetKeys(ramadanPeriod) {
  const keys = Object.keys(PRESET_DAY_COUNTS);
  return ramadanPeriod ? ['ramadan', ...keys] : keys;
}

/** Returns the `{startDate, plannedDays}` of a quick start plan, which is always in days mode. */
export function getPresetPlan(
  presetKey,
  {today, ramadanPeriod, ramadanOptions = DEFAULT_RAMADAN_OPTIONS},
) {
  if (presetKey !== 'ramadan') {
    return {startDate: today, plannedDays: PRESET_DAY_COUNTS[presetKey]};
  }
  return {
    startDate: ramadanPeriod.startDate,
    plannedDays: countRamadanPlanDays(ramadanPeriod, ramadanOptions),
  };
}
