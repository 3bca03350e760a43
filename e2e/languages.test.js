const {
  createLogSteps,
  expectText,
  locate,
  openPreview,
  runSteps,
} = require('./support/preview');

test.each([
  ['Arabic', 'ar-SA', '٥٦٫٥', 'أتممت ختم القرآن الكريم.'],
  ['Indonesian', 'id-ID', '56,5', 'Anda telah khatam Al-Qur’an.'],
])(
  'a target is created, logged with "٥٢" and "4,5", and completed in %s',
  async (_, locale, currentPage, message) => {
    const page = await openPreview({locale});
    await runSteps(page, [
      ...['home.createTarget', 'setup.next', 'setup.next', 'setup.save'],
      ...createLogSteps('pageReached', '٥٢'),
      ...createLogSteps('pagesRead', '4,5'),
    ]);
    await expectText(page, 'home.currentPage', currentPage);

    await runSteps(page, createLogSteps('pageReached', '604'));
    await expectText(page, 'completion.message', message);
  },
);

test('choosing Arabic mirrors the tabs after a restart', async () => {
  const page = await openPreview();
  await runSteps(page, [
    'tabs.settings',
    'settings.language',
    'dialog.option.ar',
  ]);
  await locate(page, 'restartNotice').waitFor();
  await page.reload();

  const homeBox = await locate(page, 'tabs.home').boundingBox();
  const settingsBox = await locate(page, 'tabs.settings').boundingBox();
  expect(homeBox.x).toBeGreaterThan(settingsBox.x);
});
