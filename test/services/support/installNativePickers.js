import {NativeModules} from 'react-native';

/** Replaces datetimepicker's Android dialog modules. Call it before requiring the library. */
export function installNativePickers() {
  NativeModules.RNCDatePicker = {open: jest.fn()};
  NativeModules.RNCTimePicker = {open: jest.fn()};
  NativeModules.RNCMaterialDatePicker = {};
  NativeModules.RNCMaterialTimePicker = {};

  return {
    dateDialog: NativeModules.RNCDatePicker,
    timeDialog: NativeModules.RNCTimePicker,
  };
}
