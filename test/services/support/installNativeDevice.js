import {NativeModules} from 'react-native';

/** Replaces the native modules of react-native-localize and device-info. Call it before requiring either. */
export function installNativeDevice() {
  NativeModules.RNDeviceInfo = {
    appVersion: '1.2.3',
    systemName: 'iOS',
    systemVersion: '16',
    addListener() {},
    removeListeners() {},
  };
  NativeModules.RNLocalize = {
    getLocales: jest.fn(),
    getTimeZone: jest.fn(() => 'Asia/Jakarta'),
    uses24HourClock: jest.fn(),
  };
  return NativeModules.RNLocalize;
}
