import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import {
  buildBalanceMessage,
  buildEntryMessage,
  type SharedEntry,
} from '@/services/reminders/customerMessages';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import type { CalendarDate } from '@domain/dates';
import { useAccount } from '../useAccount';
import { useDevice } from '../useDevice';
import { useCachedValue, useSetCachedValue } from './useCachedValue';
import { useLedger } from './useLedger';

type Recipient = Pick<StoredCustomer, 'id' | 'name' | 'phone' | 'balance'>;

const getReminderKey = (customerId: string) => `lastReminderDate/${customerId}`;

/** When this phone last reminded the customer, or null. */
export function useLastReminderDate(customerId: string): CalendarDate | null {
  return useCachedValue(getReminderKey(customerId)) ?? null;
}

/** Opens messages and calls in other apps. A failure shows a toast, and never rejects. */
export function useCustomerMessaging() {
  const { t } = useTranslation();
  const language = useLanguage();
  const sender = useAccount();
  const { findCustomer, getToday } = useLedger();
  const { textShare, telephony } = useDevice();
  const { showToast } = useToast();
  const setCachedValue = useSetCachedValue();

  function showFailure(channel: 'share' | 'sms' | 'call') {
    showToast({ message: t(`ledger.messages.failed.${channel}`), isError: true });
  }

  function buildReminder(customer: Recipient) {
    return buildBalanceMessage({ customer, sender, language }, getToday());
  }

  function recordReminder({ id, balance }: Recipient) {
    if (balance > 0) setCachedValue(getReminderKey(id), getToday());
  }

  /** Reads the customer again, because a screen shows the old balance until its query reruns. */
  async function messageCustomer(
    customerId: string,
    channel: 'share' | 'sms',
    openMessage: (customer: Recipient) => Promise<unknown>
  ) {
    try {
      const customer = await findCustomer(customerId);
      if (customer) await openMessage(customer);
      else showToast({ message: t('ledger.customer.missing'), isError: true });
    } catch {
      showFailure(channel);
    }
  }

  function shareReminder(customerId: string) {
    return messageCustomer(customerId, 'share', async (customer) => {
      if (await textShare.shareText(buildReminder(customer))) recordReminder(customer);
    });
  }

  function draftSmsReminder(customerId: string) {
    return messageCustomer(customerId, 'sms', async (customer) => {
      if (!customer.phone) return;
      await telephony.openSmsDraft(customer.phone, buildReminder(customer));
      recordReminder(customer);
    });
  }

  function shareEntry(entry: SharedEntry & { customerId: string }) {
    return messageCustomer(entry.customerId, 'share', (customer) =>
      textShare.shareText(buildEntryMessage({ customer, sender, language }, entry))
    );
  }

  async function callCustomer({ phone }: Recipient) {
    if (phone) await telephony.openDialler(phone).catch(() => showFailure('call'));
  }

  return { shareReminder, draftSmsReminder, shareEntry, callCustomer };
}
