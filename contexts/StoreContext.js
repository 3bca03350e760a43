import {createContext, useContext, useSyncExternalStore} from 'react';

import {selectLocalizer} from '../data/store/selectors';

export const StoreContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}

/** Re-renders the caller when the result of `selector` changes identity. */
export function useSelector(selector) {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () =>
    selector(store.getState()),
  );
}

export function useCommands() {
  return useStore().commands;
}

export function useToday() {
  return useSelector(state => state.today);
}

export function useLocalizer() {
  return useSelector(selectLocalizer);
}
