import { expoContacts } from './expoContacts';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const { Contact, requestPermissionsAsync } = jest.requireMock('expo-contacts');

beforeEach(() => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a picked contact gives its name and every number', async () => {
  Contact.presentPicker.mockResolvedValue({
    getFullName: async () => 'Amina Bello',
    getPhones: async () => [{ number: '0803 123 4567' }, {}, { number: '0805 555 0142' }],
  });

  expect(await expoContacts.pickContact()).toEqual({
    status: 'picked',
    name: 'Amina Bello',
    phoneNumbers: ['0803 123 4567', '0805 555 0142'],
  });
});

test('closing the picker is a cancellation', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await expoContacts.pickContact()).toEqual({ status: 'cancelled' });
});

test('the picker does not open without the permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoContacts.pickContact()).toEqual({ status: 'denied' });
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test('a contact outside limited access counts as denied', async () => {
  const readField = () => Promise.reject(new Error('Contact not found'));
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
  Contact.presentPicker.mockResolvedValue({ getFullName: readField, getPhones: readField });

  expect(await expoContacts.pickContact()).toEqual({ status: 'denied' });
});
