/** Resolves after the pending microtasks have run. */
export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate);
}
