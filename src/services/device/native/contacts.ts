import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';

import type { Contacts } from '../types';

export const contacts: Contacts = {
  async pickContact() {
    const permission = await requestPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };

    try {
      const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
      const phoneNumbers = phones.flatMap(({ number }) => number ?? []);
      // Despite its type, `name` is null on Android for a contact without a display name.
      return { status: 'picked', name: name ?? '', phoneNumbers };
    } catch (error) {
      // With limited access, the iOS picker also lists contacts that the app may not read.
      if (permission.accessPrivileges === 'limited') return { status: 'denied' };
      throw error;
    }
  },
  openPermissionSettings: () => Linking.openSettings(),
};
