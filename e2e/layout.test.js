const {openScreenState} = require('../dev/browser/openScreenState');
const {SCREEN_STATES} = require('../dev/browser/screenStates');
const {findLayoutFaults} = require('./support/findLayoutFaults');
const {locate, openBlankPage} = require('./support/preview');

const NARROW_PHONE = {width: 320, height: 640};

// Indonesian has the longest words of the three languages.
describe.each([
  ['normal', '&language=id'],
  ['large', '&language=id&largeText'],
])('at 320 points with %s text', (_, parameters) => {
  test.each(Object.keys(SCREEN_STATES))(
    '%s has no clipped word and no small control',
    async name => {
      const page = await openBlankPage(NARROW_PHONE);
      await openScreenState(page, process.env.PREVIEW_URL, name, parameters);
      expect(await page.evaluate(findLayoutFaults)).toEqual([]);
    },
  );
});

test('an error below the visible area scrolls into view', async () => {
  const page = await openBlankPage(NARROW_PHONE);
  await openScreenState(
    page,
    process.env.PREVIEW_URL,
    'setup-pace-error',
    '&largeText',
  );
  const errorBox = await locate(page, 'setup.pagesPerDay.error').boundingBox();
  const footerBox = await locate(page, 'setup.back').boundingBox();
  expect(errorBox.y + errorBox.height).toBeLessThanOrEqual(footerBox.y);
});

test('a dialog keeps the keyboard focus inside it', async () => {
  const page = await openBlankPage();
  await openScreenState(page, process.env.PREVIEW_URL, 'detail-delete');
  for (let count = 0; count < 6; count++) {
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(() =>
        Boolean(document.activeElement.closest('[aria-modal]')),
      ),
    ).toBe(true);
  }
});
