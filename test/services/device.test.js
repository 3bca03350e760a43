import {I18nManager, NativeModules, Platform} from 'react-native';

import {installNativeDevice} from './support/installNativeDevice';

const nativeLocalize = installNativeDevice();
const {device} = require('../../services/device');

afterEach(() => {
  jest.restoreAllMocks();
});

test('lists distinct language codes in preference order', () => {
  nativeLocalize.getLocales.mockReturnValueOnce([
    {languageCode: 'id', languageTag: 'id-ID'},
    {languageCode: 'en', languageTag: 'en-GB'},
    {languageCode: 'en', languageTag: 'en-US'},
  ]);

  expect(device.getLanguageCodes()).toEqual(['id', 'en']);
});

test.each([true, false])('reports 24-hour setting %s', is24Hour => {
  nativeLocalize.uses24HourClock.mockReturnValueOnce(is24Hour);

  expect(device.uses24HourClock()).toBe(is24Hour);
});

test('reports the installed app version', () => {
  expect(device.getAppVersion()).toBe('1.2.3');
});

test('reports the OS name with its version', () => {
  expect(device.getOsVersion()).toBe(
    Platform.select({android: 'Android 16', ios: 'iOS 16'}),
  );
});

test.each([true, false])('reports layout direction isRTL %s', isRTL => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);

  expect(device.isRightToLeft()).toBe(isRTL);
});

test.each([true, false])('stores %s in both direction flags', isRightToLeft => {
  const {allowRTL, forceRTL} = NativeModules.I18nManager;

  device.setRightToLeft(isRightToLeft);

  expect(allowRTL).toHaveBeenLastCalledWith(isRightToLeft);
  expect(forceRTL).toHaveBeenLastCalledWith(isRightToLeft);
});
