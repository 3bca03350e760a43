const ACTION_TIMEOUT_MS = 20000;

/** Opens a phone-sized page with a status bar and home bar inset. `options` are Playwright's. */
async function openPhonePage(
  browser,
  {width = 390, height = 844, ...options} = {},
) {
  const context = await browser.newContext({
    viewport: {width, height},
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 28, bottom: 16},
  });
  return page;
}

/** Finds the element with `testId` on the top screen. Screens below it stay mounted. */
function locate(page, testId) {
  return page.getByTestId(testId).filter({visible: true}).last();
}

/**
 * Runs `steps` in order. A string taps that testID, `[testID, text]` types into it, and
 * `{scrollTo: testID}` brings it into view. `{pick: testID, text}` taps it and picks a file.
 */
async function runSteps(page, steps) {
  for (const step of steps) {
    if (typeof step === 'string') {
      await locate(page, step).click();
    } else if (Array.isArray(step)) {
      await locate(page, step[0]).fill(step[1]);
    } else if (step.scrollTo) {
      await locate(page, step.scrollTo).evaluate(element =>
        element.scrollIntoView({block: 'center'}),
      );
    } else {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        locate(page, step.pick).click(),
      ]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(step.text),
      });
    }
  }
}

module.exports = {locate, openPhonePage, runSteps};
