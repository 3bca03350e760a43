const {
  expectText,
  locate,
  openPreview,
  runSteps,
} = require('./support/preview');

const ADD_REMINDER = [
  'tabs.settings',
  'settings.addReminder',
  ['reminder.time', '12:05'],
  'dialog.confirm',
];

test('a reminder appears at its time, and its tap opens Home', async () => {
  const page = await openPreview();
  await runSteps(page, [
    'home.quickStart.month',
    'setup.save',
    ...ADD_REMINDER,
  ]);
  await locate(page, 'settings.reminder.0').waitFor();
  await page.waitForTimeout(500);
  await page.clock.fastForward('05:00');
  await expectText(
    page,
    'notification',
    "Today's target: 20.5 pages\nPages 1–21 · as of 11 Jan",
  );

  await runSteps(page, ['notification']);
  await expectText(page, 'home.todayTarget', '20.5');
});

test('denied permission shows the banner until it is granted', async () => {
  const page = await openPreview({query: '?permission=denied'});
  await runSteps(page, [...ADD_REMINDER, 'settings.notificationsOff.action']);
  await page.getByText('Every day').waitFor();

  expect(await page.getByTestId('settings.notificationsOff').count()).toBe(0);
});
