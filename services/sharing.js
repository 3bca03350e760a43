/* global btoa */
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Linking} from 'react-native';
import Share from 'react-native-share';

// A fixed name, because the picked file's name may be null or need escaping in a URL.
const LOCAL_COPY_NAME = 'picked-file.txt';

async function shareText(text) {
  await Share.open({message: text, failOnCancel: false});
}

/** Opens the share sheet with a file. `text` must be ASCII, because `btoa` does not encode UTF-8. */
async function shareFile({fileName, mimeType, text}) {
  await Share.open({
    // `filenames` is used verbatim. Android appends an extension to the singular `filename`.
    urls: [`data:${mimeType};base64,${btoa(text)}`],
    filenames: [fileName],
    type: mimeType,
    // The library's Android file provider does not expose its default, the external cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

async function readPickedFile(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const response = await fetch(copy.localUri);
  return response.text();
}

/**
 * Opens the file picker for any file type. Resolves to null on cancel, else to `{size, readText}`.
 * `size` is in bytes, or null if the file's provider reports none. Call `readText` once: iOS moves the file.
 */
async function pickFile() {
  try {
    const [file] = await pick();
    return {size: file.size ?? null, readText: () => readPickedFile(file.uri)};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Resolves to false if no app handles `url`. Unlike `canOpenURL`, this needs no declared scheme. */
async function openUrl(url) {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const sharing = {shareText, shareFile, pickFile, openUrl};
