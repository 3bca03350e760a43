import {useMemo} from 'react';

import {useSelector, useToday} from '../contexts/StoreContext';
import {getRamadanPeriod} from '../logic/targets/ramadanPlan';

export function useRamadanPeriod() {
  const today = useToday();
  const adjustment = useSelector(state => state.settings.hijriAdjustment);
  return useMemo(
    () => getRamadanPeriod(today, adjustment),
    [adjustment, today],
  );
}
