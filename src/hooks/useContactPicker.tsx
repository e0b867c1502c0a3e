import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, OptionSheet, useToast } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { useDevice } from './useDevice';

export interface PickedContact {
  name: string;
  /** Null if `parsePhone` accepts none of the contact's numbers. */
  phone: string | null;
}

/**
 * Render `contactPickerOverlays` in the screen. Nothing waits for the system picker, because on
 * some phones it never resolves.
 */
export function useContactPicker(
  onPick: (contact: PickedContact) => void,
  parsePhone: (input: string) => string | null
) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { showToast } = useToast();
  const { contacts } = useDevice();
  const [isDenied, setIsDenied] = useState(false);
  const [candidate, setCandidate] = useState<{ name: string; phones: string[] } | null>(null);

  const showFailure = () => showToast({ message: t('common.contacts.failed'), isError: true });

  async function requestContact() {
    const result = await contacts.pickContact();
    if (result.status === 'denied') setIsDenied(true);
    if (result.status !== 'picked') return;

    const phones = [...new Set(result.phoneNumbers.flatMap((number) => parsePhone(number) ?? []))];
    if (phones.length > 1) setCandidate({ name: result.name, phones });
    else onPick({ name: result.name, phone: phones[0] ?? null });
  }

  function openPermissionSettings() {
    setIsDenied(false);
    contacts.openPermissionSettings().catch(showFailure);
  }

  const contactPickerOverlays = (
    <>
      <Dialog
        visible={isDenied}
        title={t('common.contacts.deniedTitle')}
        message={t('common.contacts.deniedMessage')}
        cancelLabel={t('common.contacts.typeInstead')}
        confirm={{ label: t('common.contacts.openSettings'), onPress: openPermissionSettings }}
        onClose={() => setIsDenied(false)}
      />
      <OptionSheet
        visible={candidate !== null}
        title={t('common.contacts.chooseNumber')}
        options={(candidate?.phones ?? []).map((phone) => ({
          value: phone,
          label: formatPhone(phone),
          icon: 'call-outline',
        }))}
        value={null}
        onChange={(phone) => candidate && onPick({ name: candidate.name, phone })}
        onClose={() => setCandidate(null)}
      />
    </>
  );

  return { pickContact: () => void requestContact().catch(showFailure), contactPickerOverlays };
}
