import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { CachesDirectoryPath, readFile, writeFile } from 'react-native-fs';
import Share, { Social } from 'react-native-share';
import type { OutgoingFile } from '../../types/sharing';
import type { Files } from '../Services';

const IOS_NO_MAIL_ACCOUNT = 'com.rnshare';

const hasCode = (error: unknown, code: string) =>
  isErrorWithCode(error) && error.code === code;

const readPicked = async (uri: string) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return readFile(decodeURIComponent(copy.localUri), 'utf8');
};

const writeForSharing = async (file: OutgoingFile) => {
  const path = `${CachesDirectoryPath}/${file.fileName}`;
  const url = `file://${CachesDirectoryPath}/${encodeURIComponent(file.fileName)}`;
  // On Android the library parses a path as a URL, which would cut it at "#".
  await writeFile(
    Platform.OS === 'android' ? url : path,
    file.contents,
    'utf8',
  );
  return {
    url,
    type: 'application/json',
    subject: file.subject,
    message: file.summary,
  };
};

export const files: Files = {
  pick: async () => {
    try {
      // A mailed JSON file often arrives with another type.
      const [{ uri, size }] = await pick({ type: types.allFiles });
      return { sizeBytes: size, readText: () => readPicked(uri) };
    } catch (error) {
      if (hasCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },

  mail: async file => {
    // Android can't tell whether there is an account, only a mail app.
    if (Platform.OS === 'android' && !(await Linking.canOpenURL('mailto:'))) {
      return 'noAccount';
    }
    try {
      await Share.shareSingle({
        ...(await writeForSharing(file)),
        social: Social.Email,
        // Without this iOS uses the percent-encoded name. It restores the extension.
        filename: file.fileName.replace(/\.[^.]+$/, ''),
      });
      return 'opened';
    } catch (error) {
      if (hasCode(error, IOS_NO_MAIL_ACCOUNT)) {
        return 'noAccount';
      }
      throw error;
    }
  },

  offerInShareSheet: async file => {
    await Share.open({ ...(await writeForSharing(file)), failOnCancel: false });
  },
};
