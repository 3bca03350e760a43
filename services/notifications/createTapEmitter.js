/**
 * Emits notification taps. Taps that occur while there is no listener are emitted once, to the next listener.
 *
 * `wasLaunchedByTap` is called on the first subscription, not earlier: a headless start has no activity to ask.
 */
export function createTapEmitter(wasLaunchedByTap) {
  const listeners = new Set();
  let hasPendingTap = false;
  let launchCheck = null;

  function emitTap() {
    hasPendingTap = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  async function checkLaunch() {
    // A cold start opens Home anyway, so a failed check loses nothing.
    if (await wasLaunchedByTap().catch(() => false)) {
      hasPendingTap = true;
    }
  }

  async function emitPendingTap() {
    launchCheck ??= checkLaunch();
    await launchCheck;
    if (hasPendingTap) {
      emitTap();
    }
  }

  function addListener(listener) {
    listeners.add(listener);
    emitPendingTap();
    return () => {
      listeners.delete(listener);
    };
  }

  return {emitTap, addListener};
}
