import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../contexts/ServicesContext';
import {useStore} from '../contexts/StoreContext';
import {getNextOccurrence} from '../logic/dates/localTime';

const MIDNIGHT = {hour: 0, minute: 0};

/** Refreshes the store at launch, at local midnight and on return to the foreground. */
export function useStoreRefresh() {
  const store = useStore();
  const {clock} = useServices();

  useEffect(() => {
    let midnightTimer;
    function refreshStore() {
      store.refresh();
      const now = clock.getTimestamp();
      const midnight = getNextOccurrence(MIDNIGHT, now, clock.getTimeZone());
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshStore, midnight.timestamp - now);
    }

    refreshStore();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStore();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock, store]);
}
