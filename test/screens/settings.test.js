import {fireEvent, screen} from '@testing-library/react-native';

import {PRAYER_KEYS} from '../../logic/prayers/prayerSlots';
import {DARK_COLORS} from '../../styles/colors';
import {createData} from '../support/records';
import {
  advanceTime,
  getText,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

const DATA = createData({pagesPerDay: 12, dailyPages: [[1, 2]]});

async function openSettings(options) {
  const app = await renderApp({data: DATA, ...options});
  await press('tabs.settings');
  return app;
}

async function setSlotEnabled(slotName, isEnabled) {
  fireEvent(
    screen.getByTestId(`settings.slot.${slotName}`),
    'valueChange',
    isEnabled,
  );
  await advanceTime();
}

test('an enabled slot takes its share of the split', async () => {
  await openSettings();
  await setSlotEnabled('subuh.before', true);
  await press('tabs.home');
  expect(getText('home.slot.subuh.before')).toContain(
    'Before FajrPages 1–2 · 2 pages',
  );
});

test('a switch whose save fails returns to its stored value', async () => {
  const {repository} = await openSettings();
  repository.failNextTransaction(new Error('database or disk is full'));
  await setSlotEnabled('subuh.before', true);
  expect(screen.getByTestId('settings.slot.subuh.before')).not.toBeChecked();
});

test('with no slot enabled the split is hidden', async () => {
  await openSettings();
  for (const key of PRAYER_KEYS) {
    await setSlotEnabled(`${key}.after`, false);
  }
  await press('tabs.home');
  expect(screen.queryByTestId('home.prayerSplit')).toBeNull();
});

test('the default total pages fill in Setup', async () => {
  await openSettings({data: {}});
  await press('settings.defaultTotalPages');
  typeText('settings.totalPagesInput', '611');
  await press('dialog.confirm', 'tabs.home', 'home.createTarget');
  expect(screen.getByTestId('setup.totalPages')).toHaveDisplayValue('611');
});

test('the dark appearance applies at once', async () => {
  await openSettings();
  await press('settings.appearance', 'dialog.option.dark');
  expect(screen.getByText('Prayer slots')).toHaveStyle({
    color: DARK_COLORS.primaryText,
  });
});

test('the language follows the phone', async () => {
  await openSettings({languageCode: 'id'});
  expect(screen.getByText('Subuh')).toBeOnTheScreen();
});

test('choosing Arabic stores the direction and asks for a restart', async () => {
  const {device} = await openSettings();
  await press('settings.language', 'dialog.option.ar');
  expect(device.setRightToLeft).toHaveBeenLastCalledWith(true);
  expect(screen.getByTestId('restartNotice')).toBeOnTheScreen();
});

test('Arabic offers Western digits', async () => {
  await openSettings({languageCode: 'ar'});
  await press('settings.digitStyle', 'dialog.option.western', 'tabs.home');
  expect(getText('home.todayTarget')).toBe('12');
});

test('the app version is shown', async () => {
  await openSettings();
  expect(getText('settings.version')).toContain('Version 1.2.3');
});

test('the credits name the source of the Quran data', async () => {
  await openSettings();
  await press('settings.credits');
  expect(screen.getByText(/Tanzil Project/)).toBeOnTheScreen();
});

test('reset says what will be lost, then empties Home', async () => {
  await openSettings();
  await press('settings.reset');
  expect(
    screen.getByText('1 target · 2 entries · 0 reminders'),
  ).toBeOnTheScreen();

  await press('dialog.confirm', 'tabs.home');
  expect(screen.getByText('No active target')).toBeOnTheScreen();
});
