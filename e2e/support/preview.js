const {launchChromium} = require('../../dev/browser/launchChromium');
const {
  locate,
  openPhonePage,
  runSteps,
} = require('../../dev/browser/openPhonePage');

const POLL_INTERVAL_MS = 50;
const POLL_COUNT = 200;

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);

afterAll(() => browser.close());

function openBlankPage(options) {
  return openPhonePage(browser, options);
}

/** Opens the preview on an empty, persistent database, with the browser's clock set to `now`. */
async function openPreview({
  now = '2027-01-11T12:00:00+07:00',
  query = '',
  ...options
} = {}) {
  const page = await openBlankPage(options);
  await page.clock.install({time: new Date(now)});
  await page.goto(process.env.PREVIEW_URL + query);
  return page;
}

/** Waits until the element's text equals `expected`, and fails with the last text otherwise. */
async function expectText(page, testId, expected) {
  let text = await locate(page, testId).textContent();
  for (let count = 0; text !== expected && count < POLL_COUNT; count++) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    text = await locate(page, testId).textContent();
  }
  expect(text).toBe(expected);
}

function createLogSteps(inputMode, text) {
  return [
    'home.logReading',
    `log.mode.${inputMode}`,
    ['log.inputValue', text],
    'log.save',
  ];
}

module.exports = {
  createLogSteps,
  expectText,
  locate,
  openBlankPage,
  openPreview,
  runSteps,
};
