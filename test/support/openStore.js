import {selectProgress} from '../../data/store/selectors';
import {createStore} from '../../data/store/createStore';
import {createFakeServices} from '../fakes/createFakeServices';

/** Resolves once every promise chain that needs no timer has finished. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Launches a store on fake services, without rendering. */
export async function openStore(options) {
  const services = createFakeServices(options);
  const store = createStore(services);
  await store.refresh();
  return {
    ...services,
    services,
    store,
    commands: store.commands,
    getProgress: () => selectProgress(store.getState()),
  };
}
