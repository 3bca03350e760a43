const {locate, runSteps} = require('./openPhonePage');
const {SCREEN_STATES} = require('./screenStates');

/** Loads the state `name` in `page`, and resolves once its fonts and animations are done. */
async function openScreenState(page, previewUrl, name, extraParameters = '') {
  const [scenario, markerTestId, ...steps] = SCREEN_STATES[name];
  await page.goto(`${previewUrl}?scenario=${scenario}${extraParameters}`);
  await runSteps(page, steps);
  await locate(page, markerTestId).waitFor();
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  // The press ripple takes this long to fade, and nothing signals its end.
  await page.waitForTimeout(steps.length > 0 ? 450 : 100);
}

module.exports = {openScreenState};
