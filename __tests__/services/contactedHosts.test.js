import { Socket } from 'node:net';

import { readSourceFiles } from '../support/sourceFiles';
import { setUpStubPhone } from '../support/stubPhone';

function findSourceFiles(pattern) {
  return readSourceFiles()
    .filter(({ text }) => pattern.test(text))
    .map(({ path }) => path);
}

describe("the app's source", () => {
  test('names no host', () => {
    expect(findSourceFiles(/\b(https?|wss?):\/\/\w/)).toEqual([]);
  });

  test("opens connections only in the modules that take the server's address", () => {
    const networkApis = /\bfetch\(|XMLHttpRequest|new WebSocket|'axios'|downloadFileAsync/;

    expect(findSourceFiles(networkApis)).toEqual([
      'adapters/files.js',
      'adapters/pushChannel.js',
      'services/apiClient.js',
    ]);
  });

  test("calls no library function that contacts a vendor's service", () => {
    expect(findSourceFiles(/PushTokenAsync|geocodeAsync|'expo-updates'/i)).toEqual([]);
  });
});

describe('the running app', () => {
  let connectSpy;

  beforeEach(() => {
    connectSpy = jest.spyOn(Socket.prototype, 'connect');
  });
  afterEach(() => connectSpy.mockRestore());

  const rig = setUpStubPhone();

  test('connects only to its server from sign-in to sign-out, even after scanning a URL', async () => {
    await rig.scan('https://qr.invalid/track');
    await rig.scan();
    await rig.launch();
    await rig.runtime.session.signOut();

    const addresses = connectSpy.mock.calls.map((args) => args.flat()[0]);
    const origins = new Set(addresses.map(({ host, port }) => `http://${host}:${port}`));
    expect([...origins]).toEqual([rig.server.apiUrl]);
  });
});
