import { createAdapters } from '../../adapters';
import { createStandIns } from '../../dev/standIns';
import { addComponents } from '../../dev/standIns/components';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { name: 'Shiftmark', version: '1.0.0' } }));

/** Lists `adapter` for a function and `adapter.member` for each member of an object. */
function listMembers(adapters) {
  return Object.entries(adapters).flatMap(([name, adapter]) =>
    typeof adapter === 'function' ? name : Object.keys(adapter).map((key) => `${name}.${key}`),
  );
}

test('the stand-ins have every member of the real adapters', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://time.example.com';
  const standInMembers = listMembers(addComponents(createStandIns()));

  // AsyncStorage is handed in whole, and the app uses a part of it.
  const realMembers = listMembers({ ...createAdapters(), storage: {} });

  expect(realMembers.filter((member) => !standInMembers.includes(member))).toEqual([]);
});
