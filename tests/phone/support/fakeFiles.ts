/** Fakes the device behind the file picker, the file system and the share sheet, as their native sources behave. */
import { files as mockFiles } from './files';

jest.mock('expo-file-system', () => {
  const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = join(parts);
    }
    within() {
      return [...mockFiles.disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.within().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      this.within().forEach((uri) => mockFiles.disk.delete(uri));
    }
  }
  class Directory extends Entry {
    create() {}
  }
  class File extends Entry {
    write(text) {
      mockFiles.disk.set(this.uri, Buffer.from(mockFiles.isDiskFull ? text.slice(0, 100) : text));
      if (mockFiles.isDiskFull) throw new Error('no space left');
    }
    async bytes() {
      await mockFiles.beforeRead();
      return new Uint8Array(mockFiles.disk.get(this.uri));
    }
  }
  return { Directory, File, Paths: { cache: { uri: 'file:///cache' } } };
});

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    if (!mockFiles.chosen) return { canceled: true, assets: null };
    // iOS always copies the file into the app's temporary folder. Android gives the address of the user's own.
    const isIos = require('react-native').Platform.OS === 'ios';
    const uris = [
      'content://documents/chosen',
      ...(isIos ? ['file:///tmp/Inbox/chosen.gpx'] : []),
      ...(copyToCacheDirectory ? ['file:///cache/DocumentPicker/chosen.gpx'] : []),
    ];
    uris.forEach((uri) => mockFiles.disk.set(uri, mockFiles.chosen));
    return {
      canceled: false,
      assets: [{ uri: uris.at(-1), name: 'chosen.gpx', size: mockFiles.chosen.length }],
    };
  },
}));

jest.mock('expo-sharing', () => ({
  // iOS answers once the other app has the file. Android answers once that app is chosen, and it reads later.
  async shareAsync(uri, { mimeType }) {
    const receive = () =>
      mockFiles.received.push({ uri, mimeType, text: mockFiles.disk.get(uri)?.toString() });
    if (require('react-native').Platform.OS === 'ios') receive();
    else setTimeout(receive, 5000);
  },
}));

// These two ship only as ES modules, which Node loads and Jest's own loader does not.
const mockLoadWithNode = (name: string) => process.getBuiltinModule('module').createRequire(__filename)(name);
jest.mock('htmlparser2', () => mockLoadWithNode('htmlparser2'));
jest.mock('@exodus/bytes/encoding-lite.js', () => mockLoadWithNode('@exodus/bytes/encoding-lite.js'));

// A real scroll view gives its native tag, by which Reanimated follows it during a drag. The preset's gives nothing.
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const preset = jest.requireActual('@react-native/jest-preset/jest/mocks/ScrollView');
  preset.default.prototype.getScrollableNode = () => 1;
  return preset;
});
