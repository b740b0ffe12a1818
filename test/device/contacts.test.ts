import { check, request } from 'react-native-permissions';
import { selectContact, type Contact } from 'react-native-select-contact';
import { contacts } from '../../src/services/device/contacts';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-select-contact', () => ({ selectContact: jest.fn() }));

test.each([
  { status: 'granted', access: 'granted' },
  { status: 'limited', access: 'granted' },
  { status: 'denied', access: 'askable' },
  { status: 'blocked', access: 'blocked' },
] as const)('$status contacts count as $access', async ({ status, access }) => {
  jest.mocked(check).mockResolvedValue(status);
  jest.mocked(request).mockResolvedValue(status);
  expect(await contacts.access()).toBe(access);
  expect(await contacts.requestAccess()).toBe(access);
});

test('cancelling the picker gives no contact', async () => {
  jest.mocked(selectContact).mockResolvedValue(null);
  expect(await contacts.pick()).toBeNull();
});

test('every address is kept, even with no name or label', async () => {
  jest.mocked(selectContact).mockResolvedValue({
    phones: [{ type: 'Home', number: '555 0100' }, { number: '555 0101' }],
    emails: [{ type: 'Work', address: 'lab@example.com' }, { type: 'Other' }],
  } as Contact);
  expect(await contacts.pick()).toEqual({
    name: '',
    phones: [
      { label: 'Home', value: '555 0100' },
      { label: '', value: '555 0101' },
    ],
    emails: [{ label: 'Work', value: 'lab@example.com' }],
  });
});
