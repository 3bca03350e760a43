// Writes a screenshot of each screen and state to output/screens/<variant>/<state>.png.
const {parseArgs} = require('node:util');

const {launchChromium} = require('./browser/launchChromium');
const {openPhonePage} = require('./browser/openPhonePage');
const {openScreenState} = require('./browser/openScreenState');
const {SCREEN_STATES} = require('./browser/screenStates');
const {startPreviewServer} = require('./startPreviewServer');

const OUTPUT_DIRECTORY = 'output/screens';
const NARROW_PHONE = {width: 320, height: 640};
const VARIANTS = {
  light: {},
  dark: {pageOptions: {colorScheme: 'dark'}},
  arabic: {parameters: '&language=ar'},
  indonesian: {parameters: '&language=id'},
  narrow: {parameters: '&language=id', pageOptions: NARROW_PHONE},
  large: {parameters: '&largeText', pageOptions: NARROW_PHONE},
};

async function captureVariant(browser, url, variantName, stateNames) {
  const {parameters, pageOptions} = VARIANTS[variantName];
  const page = await openPhonePage(browser, {
    deviceScaleFactor: 2,
    ...pageOptions,
  });
  for (const name of stateNames) {
    await openScreenState(page, url, name, parameters);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`,
    });
  }
  console.log(
    `${OUTPUT_DIRECTORY}/${variantName}: ${stateNames.length} screenshots`,
  );
}

async function captureScreens() {
  const {values} = parseArgs({
    options: {
      variants: {type: 'string', default: Object.keys(VARIANTS).join()},
      match: {type: 'string', default: ''},
    },
  });
  const stateNames = Object.keys(SCREEN_STATES).filter(name =>
    name.match(values.match),
  );
  const {url, stopServer} = await startPreviewServer(0);
  const browser = await launchChromium();
  try {
    await Promise.all(
      values.variants
        .split(',')
        .map(name => captureVariant(browser, url, name, stateNames)),
    );
  } finally {
    await browser.close();
    await stopServer();
  }
}

captureScreens();
