const fs = require('node:fs');

const {
  createLogSteps,
  expectText,
  locate,
  openPreview,
  runSteps,
} = require('./support/preview');

const START_MONTH_PLAN = ['home.quickStart.month', 'setup.save'];

test('a target, its logs and a checked slot survive a reload', async () => {
  const page = await openPreview();
  await runSteps(page, [
    ...START_MONTH_PLAN,
    ...createLogSteps('pagesRead', '6'),
    'home.slot.subuh.after',
  ]);
  await page.getByRole('checkbox', {checked: true}).waitFor();
  await page.reload();

  await expectText(page, 'home.currentPage', '6');
  expect(await locate(page, 'home.slot.subuh.after').isChecked()).toBe(true);
});

test('a real double click on "Done for today" logs once', async () => {
  const page = await openPreview();
  await runSteps(page, START_MONTH_PLAN);
  await locate(page, 'home.doneForToday').dblclick();
  await page.waitForTimeout(500);
  await page.reload();

  await expectText(page, 'home.currentPage', '20.5');
});

test('an exported file restores everything in another browser profile and time zone', async () => {
  const oldPage = await openPreview();
  await runSteps(oldPage, [
    ...START_MONTH_PLAN,
    ...createLogSteps('pageReached', '33.5'),
    'tabs.settings',
  ]);
  const [download] = await Promise.all([
    oldPage.waitForEvent('download'),
    runSteps(oldPage, ['settings.exportBackup']),
  ]);
  const text = fs.readFileSync(await download.path(), 'utf8');

  const newPage = await openPreview({
    now: '2027-01-14T12:00:00-08:00',
    timezoneId: 'America/Los_Angeles',
  });
  await runSteps(newPage, [
    {pick: 'home.restoreBackup', text},
    'dialog.confirm',
  ]);

  await expectText(newPage, 'home.currentPage', '33.5');
  await expectText(newPage, 'home.endDate', '9 Feb');
});
