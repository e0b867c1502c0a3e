import type { Contacts } from '@/services/device/types';
import { openSystemSheet } from '../frame/SystemSheet';
import { switches, updateSwitches } from '../switches';

const ADDRESS_BOOK = [
  { name: 'Amma', phoneNumbers: ['+880 1711-223344'] },
  { name: 'Karim Mia', phoneNumbers: ['01812 345678', '01912345678'] },
  { name: 'রহিম উদ্দিন', phoneNumbers: ['০১৬১২৩৪৫৬৭৮'] },
  { name: 'Wholesale Depot', phoneNumbers: ['02-9551234'] },
  { name: 'Nasrin Apa', phoneNumbers: [] },
];

export const contacts: Contacts = {
  async pickContact() {
    if (switches.getValue().isContactsDenied) return { status: 'denied' };

    const pickedContact = await openSystemSheet<(typeof ADDRESS_BOOK)[number]>(
      'Contacts',
      (close) =>
        ADDRESS_BOOK.map((contact) => (
          <button key={contact.name} className="sheet-row" onClick={() => close(contact)}>
            {contact.name}
            <small>{contact.phoneNumbers.join(', ') || 'No number'}</small>
          </button>
        ))
    );
    return pickedContact ? { status: 'picked', ...pickedContact } : { status: 'cancelled' };
  },

  async openPermissionSettings() {
    const isAllowed = await openSystemSheet<boolean>('App permissions', (close) => (
      <button className="dev-button" onClick={() => close(true)}>
        Allow contacts
      </button>
    ));
    if (isAllowed) updateSwitches({ isContactsDenied: false });
  },
};
