const {
  createLogSteps,
  expectText,
  locate,
  openPreview,
  runSteps,
} = require('./support/preview');

/** Moves the clock to the evening of a day of Ramadan 1448 and returns to the foreground. */
async function goToDay(page, dayNumber) {
  await page.clock.setSystemTime(
    Date.parse('2027-02-07T21:00:00+07:00') + dayNumber * 86400000,
  );
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expectText(page, 'home.hijriDate', `${dayNumber} Ramadan 1448`);
}

async function meetTargets(page, firstDay, lastDay) {
  for (let dayNumber = firstDay; dayNumber <= lastDay; dayNumber++) {
    await goToDay(page, dayNumber);
    await runSteps(page, ['home.doneForToday']);
    await page.getByTestId('home.doneForToday').waitFor({state: 'detached'});
  }
}

test('a Ramadan with missed days, corrections and a pause ends in a khatam on its last day', async () => {
  const page = await openPreview({now: '2027-02-01T12:00:00+07:00'});
  await runSteps(page, ['home.quickStart.ramadan', 'setup.save']);
  await locate(page, 'home.notStarted').waitFor();
  await meetTargets(page, 1, 4);

  await goToDay(page, 7);
  await expectText(page, 'home.carriedPages', 'Shortfall 42');
  await runSteps(page, [
    'home.logReading',
    'log.date.yesterday',
    ['log.inputValue', '21'],
    'log.save',
  ]);
  await expectText(page, 'home.carriedPages', 'Shortfall 21');

  await runSteps(page, createLogSteps('pagesRead', '220'));
  await runSteps(page, [
    'home.logReading',
    'logs.6.edit',
    ['log.inputValue', '22'],
    'log.save',
  ]);
  await locate(page, 'log.date.yesterday').waitFor();
  await runSteps(page, ['screen.back']);
  await expectText(page, 'home.currentPage', '127');

  await goToDay(page, 8);
  await runSteps(page, [
    'home.targetCard',
    'detail.pause',
    'dialog.confirm',
    'screen.back',
  ]);
  await goToDay(page, 14);
  await runSteps(page, ['home.resume', 'resume.keep', 'dialog.confirm']);
  await expectText(page, 'home.todayTarget', '30');

  await meetTargets(page, 14, 29);
  await expectText(page, 'completion.message', 'You have completed the Quran.');
});
