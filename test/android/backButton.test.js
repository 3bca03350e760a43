import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createData} from '../support/records';
import {advanceTime, getText, press, renderApp, typeText} from '../support/renderApp';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('the back button steps back through Setup without losing input', async () => {
  await renderApp();
  await press('home.createTarget', 'setup.next');
  typeText('setup.plannedDays', '45');
  await press('setup.next');
  await pressBackButton();
  expect(screen.getByTestId('setup.plannedDays')).toHaveDisplayValue('45');
});

test('the back button closes a dialog and leaves its screen open', async () => {
  await renderApp({data: createData({plannedDays: 30})});
  await press('home.targetCard', 'detail.delete');
  await pressBackButton();
  expect(screen.queryByTestId('dialog')).toBeNull();
  expect(getText('detail.plan')).toBe('30 days');
});
