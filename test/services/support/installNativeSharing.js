import {NativeModules} from 'react-native';

/** Replaces the native modules of react-native-share and the document picker. Call it before requiring either. */
export function installNativeSharing() {
  NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    open: jest.fn(),
  };
  NativeModules.RNDocumentPicker = {pick: jest.fn(), keepLocalCopy: jest.fn()};
  NativeModules.PermissionsAndroid = {checkPermission: async () => false};

  return {
    nativeShare: NativeModules.RNShare,
    nativePicker: NativeModules.RNDocumentPicker,
  };
}
