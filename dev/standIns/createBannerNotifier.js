const MILLISECONDS_PER_DAY = 86400000;
const BANNER_STYLE = `position: fixed; z-index: 10000; inset: 12px 12px auto; padding: 14px 16px;
  border: 0; border-radius: 16px; background: #ffffff; color: #15302d; text-align: start;
  font: 15px/1.4 system-ui; white-space: pre-line; box-shadow: 0 4px 24px #00000055; cursor: pointer`;

function showBanner({title, body}, onTap) {
  const banner = document.createElement('button');
  banner.dataset.testid = 'notification';
  banner.dir = 'auto';
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = body ? `${title}\n${body}` : title;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
}

/**
 * A Notifier that shows a tappable banner at the due time while the page is open. `restriction`
 * is 'denied', 'blocked', 'inexact' or 'failing'. Opening the settings lifts it.
 */
export function createBannerNotifier(clock, initialRestriction) {
  const timersById = new Map();
  const tapListeners = new Set();
  let restriction = initialRestriction;

  function startTimer(id, text, delay) {
    const timer = setTimeout(() => {
      showBanner(text, () => tapListeners.forEach(listener => listener()));
      startTimer(id, text, MILLISECONDS_PER_DAY);
    }, delay);
    timersById.set(id, timer);
  }

  async function cancel(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
  }

  async function getPermission() {
    return {
      status: restriction === 'denied' ? 'denied' : 'granted',
      isChannelBlocked: restriction === 'blocked',
      canScheduleExactAlarms: restriction !== 'inexact',
    };
  }

  /** Acts as a visit to the system settings, ending with a return to the foreground. */
  async function liftRestriction() {
    restriction = null;
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    async schedule(reminder, text) {
      if (restriction === 'failing') {
        throw new Error('Injected scheduling failure');
      }
      const id = crypto.randomUUID();
      startTimer(id, text, reminder.nextTimestamp - clock.getTimestamp());
      return id;
    },
    cancel,
    cancelAll: () => Promise.all([...timersById.keys()].map(cancel)),
    getScheduledIds: async () => [...timersById.keys()],
    getPermission,
    requestPermission: getPermission,
    openSettings: liftRestriction,
    openExactAlarmSettings: liftRestriction,
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    // Like iOS, the browser has no delivery event.
    addDeliveryListener: () => () => {},
  };
}
