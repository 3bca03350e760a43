const axe = require('axe-core');

const {openScreenState} = require('../dev/browser/openScreenState');
const {SCREEN_STATES} = require('../dev/browser/screenStates');
const {openBlankPage} = require('./support/preview');

// Messages that libraries cause in a browser, and the error that one state injects.
const EXPECTED_CONSOLE_MESSAGES = [
  /non-boolean attribute.*collapsable/s, // react-native-progress
  /element\.ref was removed/, // react-native-modal
  /BackHandler is not supported on web/, // react-native-modal
  /`useNativeDriver` is not supported/, // react-native-paper
  /Injected render fault/,
];

async function listSeriousViolations(page) {
  const {violations} = await page.evaluate(() =>
    window.axe.run(document.querySelector('[aria-modal]') ?? document, {
      resultTypes: ['violations'],
    }),
  );
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(
      violation => `${violation.id}: ${violation.nodes[0].html.slice(0, 300)}`,
    );
}

test.each(Object.keys(SCREEN_STATES))(
  '%s has no serious violation in either theme, and logs no warning',
  async name => {
    const page = await openBlankPage();
    const messages = [];
    page.on(
      'console',
      message =>
        ['warning', 'error'].includes(message.type()) &&
        messages.push(message.text()),
    );
    page.on('pageerror', error => messages.push(error.message));
    await openScreenState(page, process.env.PREVIEW_URL, name);
    await page.evaluate(axe.source);
    expect(await listSeriousViolations(page)).toEqual([]);

    await page.emulateMedia({colorScheme: 'dark'});
    // Buttons ease to their new colour.
    await page.waitForTimeout(300);
    expect(await listSeriousViolations(page)).toEqual([]);
    expect(
      messages.filter(
        text => !EXPECTED_CONSOLE_MESSAGES.some(pattern => pattern.test(text)),
      ),
    ).toEqual([]);
  },
);
