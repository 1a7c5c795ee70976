import { Contact, requestPermissionsAsync } from 'expo-contacts';
import type { Contacts } from '../Platform';

export const expoContacts: Contacts = {
  async pickContact() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
    const contact = await Contact.presentPicker();
    if (!contact) {
      return { status: 'cancelled' };
    }
    try {
      const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
      return { status: 'picked', name, phoneNumbers: phones.flatMap(({ number }) => number ?? []) };
    } catch (error) {
      // With limited access, iOS lists every contact in the picker but reads only the shared ones.
      if (accessPrivileges === 'limited') {
        return { status: 'denied' };
      }
      throw error;
    }
  },
};
