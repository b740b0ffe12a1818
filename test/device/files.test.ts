import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { readFile, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { files } from '../../src/services/device/files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: { Email: 'email' },
}));

const nativeError = (code: string) => Object.assign(new Error(code), { code });

const switchToAndroid = ({ hasMailApp }: { hasMailApp: boolean }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(hasMailApp);
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('picking', () => {
  const sourceUri = 'content://downloads/7';

  beforeEach(() => {
    const document = { uri: sourceUri, size: 512 } as DocumentPickerResponse;
    jest.mocked(pick).mockResolvedValue([document]);
  });

  test('cancelling gives no file, and other failures are passed on', async () => {
    jest.mocked(pick).mockRejectedValue(nativeError('OPERATION_CANCELED'));
    expect(await files.pick()).toBeNull();
    jest.mocked(pick).mockRejectedValue(nativeError('NULL_PRESENTER'));
    await expect(files.pick()).rejects.toThrow('NULL_PRESENTER');
  });

  test('the size is known before anything is copied', async () => {
    expect((await files.pick())?.sizeBytes).toBe(512);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('the copy is read by its percent-decoded path', async () => {
    const localUri = 'file:///Zo%C3%AB%20Li/import.json';
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', sourceUri, localUri }]);
    jest.mocked(readFile).mockResolvedValue('{}');
    expect(await (await files.pick())?.readText()).toBe('{}');
    expect(readFile).toHaveBeenCalledWith('file:///Zoë Li/import.json', 'utf8');
  });

  test('a failed copy rejects with its cause', async () => {
    const copyError = 'No space left';
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri, copyError }]);
    await expect((await files.pick())?.readText()).rejects.toThrow(copyError);
  });
});

describe('sharing', () => {
  const file = {
    fileName: 'Crème #2.itimer.json',
    contents: '{}',
    subject: 'Crème #2',
    summary: 'Bake 40:00',
  };
  const url = 'file:///cache/Cr%C3%A8me%20%232.itimer.json';

  test('iOS attaches the file under its readable name', async () => {
    expect(await files.mail(file)).toBe('opened');
    expect(writeFile).toHaveBeenCalledWith(
      '/cache/Crème #2.itimer.json',
      '{}',
      'utf8',
    );
    expect(Share.shareSingle).toHaveBeenCalledWith({
      social: 'email',
      url,
      filename: 'Crème #2.itimer',
      type: 'application/json',
      subject: file.subject,
      message: file.summary,
    });
  });

  test('iOS tells a missing account from other failures', async () => {
    const compose = jest.mocked(Share.shareSingle);
    compose.mockRejectedValue(nativeError('com.rnshare'));
    expect(await files.mail(file)).toBe('noAccount');
    compose.mockRejectedValue(nativeError('no data'));
    await expect(files.mail(file)).rejects.toThrow('no data');
  });

  test('Android writes to the encoded URL', async () => {
    switchToAndroid({ hasMailApp: true });
    expect(await files.mail(file)).toBe('opened');
    expect(writeFile).toHaveBeenCalledWith(url, '{}', 'utf8');
  });

  test('Android without a mail app opens nothing', async () => {
    switchToAndroid({ hasMailApp: false });
    expect(await files.mail(file)).toBe('noAccount');
    expect(Share.shareSingle).not.toHaveBeenCalled();
  });

  test('the share sheet gets the file and may be cancelled', async () => {
    await files.offerInShareSheet(file);
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url, failOnCancel: false }),
    );
  });
});
