import {fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {Button} from 'react-native';

import {describeOnPlatform} from '../support/describeOnPlatform';
import {flushPromises} from '../support/flushPromises';
import {installNativeDevice} from '../support/installNativeDevice';
import {installNativePickers} from '../support/installNativePickers';

const nativeLocalize = installNativeDevice();
const {dateDialog, timeDialog} = installNativePickers();
const {DateTimeInput} = require('../../../services/pickers/DateTimeInput');

const DATE_PROPS = {mode: 'date', value: '2027-02-09'};
const TIME_PROPS = {mode: 'time', value: '05:30'};

function pressButton() {
  fireEvent.press(screen.getByRole('button'));
}

async function openPicker(props) {
  const onChange = jest.fn();
  render(
    <DateTimeInput
      label="Finish date"
      locale="ar"
      is24Hour
      isDark
      accentColor="#5fd0c3"
      testID="picker"
      onChange={onChange}
      renderButton={onPress => <Button title="Choose" onPress={onPress} />}
      {...props}
    />,
  );
  pressButton();
  await flushPromises();
  return onChange;
}

function formatAucklandDate(timestamp) {
  return new Date(timestamp).toLocaleDateString('sv-SE', {
    timeZone: 'Pacific/Auckland',
  });
}

beforeEach(() => {
  nativeLocalize.getTimeZone.mockReturnValue('Pacific/Auckland');
});

describeOnPlatform('android', () => {
  beforeEach(() => {
    dateDialog.open.mockResolvedValue({action: 'dismissedAction'});
    timeDialog.open.mockResolvedValue({action: 'dismissedAction'});
  });

  test("opens the date dialog with the value and limits in the device's zone", async () => {
    await openPicker({
      ...DATE_PROPS,
      minimumValue: '2027-01-12',
      maximumValue: '2027-06-30',
    });

    const [{timeZoneName, value, minimumDate, maximumDate}] =
      dateDialog.open.mock.lastCall;
    expect(timeZoneName).toBe('Pacific/Auckland');
    expect([value, minimumDate, maximumDate].map(formatAucklandDate)).toEqual([
      '2027-02-09',
      '2027-01-12',
      '2027-06-30',
    ]);
  });

  test('reports the date set in the dialog', async () => {
    dateDialog.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: Date.parse('2027-03-01T01:00:00+13:00'),
    });

    const onChange = await openPicker(DATE_PROPS);

    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  });

  test('opens the time dialog in UTC with the hour format', async () => {
    await openPicker(TIME_PROPS);

    expect(timeDialog.open.mock.lastCall[0]).toMatchObject({
      timeZoneName: 'UTC',
      value: Date.parse('2000-01-01T05:30:00Z'),
      is24Hour: true,
    });
  });

  test('reports the time set in the dialog', async () => {
    timeDialog.open.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: Date.parse('2000-01-01T20:05:00Z'),
    });

    const onChange = await openPicker(TIME_PROPS);

    expect(onChange.mock.calls).toEqual([['20:05']]);
  });

  test('reports nothing when the dialog is dismissed', async () => {
    const onChange = await openPicker(DATE_PROPS);

    expect(onChange).not.toHaveBeenCalled();
  });
});

describeOnPlatform('ios', () => {
  function chooseInstant(isoString) {
    fireEvent(screen.getByTestId('picker'), 'change', {
      nativeEvent: {timestamp: Date.parse(isoString)},
    });
  }

  test('shows an inline Gregorian calendar in the given theme', async () => {
    await openPicker(DATE_PROPS);

    expect(screen.getByLabelText('Finish date').props).toMatchObject({
      displayIOS: 'inline',
      locale: expect.stringMatching(/^ar@calendar=gregorian/),
      themeVariant: 'dark',
      accentColor: '#5fd0c3',
    });
  });

  test("passes the value and limits in the device's zone", async () => {
    await openPicker({
      ...DATE_PROPS,
      minimumValue: '2027-01-12',
      maximumValue: '2027-06-30',
    });

    const {timeZoneName, date, minimumDate, maximumDate} =
      screen.getByTestId('picker').props;
    expect(timeZoneName).toBe('Pacific/Auckland');
    expect([date, minimumDate, maximumDate].map(formatAucklandDate)).toEqual([
      '2027-02-09',
      '2027-01-12',
      '2027-06-30',
    ]);
  });

  test.each([
    [true, 'hours=h23'],
    [false, 'hours=h12'],
  ])('shows a time spinner for is24Hour %s', async (is24Hour, keyword) => {
    await openPicker({...TIME_PROPS, is24Hour});

    expect(screen.getByTestId('picker').props).toMatchObject({
      displayIOS: 'spinner',
      locale: expect.stringContaining(keyword),
    });
  });

  test('hides the picker on a second press', async () => {
    await openPicker(DATE_PROPS);

    pressButton();

    expect(screen.queryByTestId('picker')).toBeNull();
  });

  test('reports the chosen date', async () => {
    const onChange = await openPicker(DATE_PROPS);

    chooseInstant('2027-03-01T01:00:00+13:00');

    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  });

  test('reports the chosen time', async () => {
    const onChange = await openPicker(TIME_PROPS);

    chooseInstant('2000-01-01T20:05:00Z');

    expect(onChange.mock.calls).toEqual([['20:05']]);
  });
});
