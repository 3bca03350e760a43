import {Linking, Platform} from 'react-native';

import {installNativeSharing} from './support/installNativeSharing';

const {nativeShare, nativePicker} = installNativeSharing();
const {sharing} = require('../../services/sharing');

const BACKUP_FILE = {
  fileName: 'itmam-2027-01-11.json',
  mimeType: 'application/json',
  text: '{"version":1}',
};
const PICKED_FILE = {
  uri: 'content://documents/42',
  name: 'backup.json',
  type: 'application/octet-stream',
  size: 13,
};

function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}

function getShareOptions() {
  return nativeShare.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  nativeShare.open.mockResolvedValue({success: true, message: 'OK'});
  nativePicker.pick.mockResolvedValue([{...PICKED_FILE}]);
});

describe('shareText', () => {
  test('passes the text as the message', async () => {
    await sharing.shareText('الحمد لله');

    expect(getShareOptions().message).toBe('الحمد لله');
  });

  test('resolves when the user cancels', async () => {
    nativeShare.open.mockResolvedValue({success: false, message: 'CANCELED'});

    await expect(sharing.shareText('text')).resolves.toBeUndefined();
  });
});

describe('shareFile', () => {
  test('passes the exact file name and type, in internal storage', async () => {
    await sharing.shareFile(BACKUP_FILE);

    expect(getShareOptions()).toMatchObject({
      filenames: ['itmam-2027-01-11.json'],
      type: 'application/json',
      useInternalStorage: true,
    });
  });

  test('encodes several megabytes as a base64 data URL', async () => {
    const text = JSON.stringify(Array(300000).fill({pages: 4.5}));

    await sharing.shareFile({...BACKUP_FILE, text});

    const [header, data] = getShareOptions().urls[0].split(',');
    expect(header).toBe('data:application/json;base64');
    expect(Buffer.from(data, 'base64').equals(Buffer.from(text))).toBe(true);
  });

  test('resolves when the user cancels', async () => {
    nativeShare.open.mockResolvedValue({success: false, message: 'CANCELED'});

    await expect(sharing.shareFile(BACKUP_FILE)).resolves.toBeUndefined();
  });

  test('rejects when the share sheet fails', async () => {
    nativeShare.open.mockRejectedValue(new Error('not_available'));

    await expect(sharing.shareFile(BACKUP_FILE)).rejects.toThrow(
      'not_available',
    );
  });
});

describe('pickFile', () => {
  test('offers every file type', async () => {
    await sharing.pickFile();

    expect(nativePicker.pick.mock.lastCall[0].type).toEqual([
      Platform.select({android: '*/*', ios: 'public.item'}),
    ]);
  });

  test('returns the size without copying the file', async () => {
    const file = await sharing.pickFile();

    expect(file.size).toBe(13);
    expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('returns a null size when the provider reports none', async () => {
    nativePicker.pick.mockResolvedValue([{...PICKED_FILE, size: null}]);

    expect((await sharing.pickFile()).size).toBeNull();
  });

  test('resolves to null when the user cancels', async () => {
    nativePicker.pick.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await sharing.pickFile()).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    nativePicker.pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(sharing.pickFile()).rejects.toThrow('NULL_PRESENTER');
  });

  test('readText reads the local copy of the picked file', async () => {
    nativePicker.keepLocalCopy.mockImplementation(async ({files: [{uri}]}) => [
      {status: 'success', sourceUri: uri, localUri: 'file:///cache/copy'},
    ]);
    const fetchMock = jest
      .spyOn(global, 'fetch')
      .mockResolvedValueOnce(new Response('{"version":1}'));
    const file = await sharing.pickFile();

    expect(await file.readText()).toBe('{"version":1}');
    expect(fetchMock).toHaveBeenCalledWith('file:///cache/copy');
  });

  test('readText rejects when the copy fails', async () => {
    nativePicker.keepLocalCopy.mockResolvedValue([
      {status: 'error', sourceUri: PICKED_FILE.uri, copyError: 'No space left'},
    ]);
    const file = await sharing.pickFile();

    await expect(file.readText()).rejects.toThrow('No space left');
  });
});

describe('openUrl', () => {
  test('resolves to true when an app opens the URL', async () => {
    Linking.openURL.mockResolvedValueOnce(true);

    expect(await sharing.openUrl('quran://2/255')).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('quran://2/255');
  });

  test('resolves to false when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

    expect(await sharing.openUrl('quran://2/255')).toBe(false);
  });
});
