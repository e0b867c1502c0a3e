import { expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { launchApp, openTab, pressButton, t } from './support/app';
import { completeRecharge, CUSTOMER, openCustomer, seedCustomer } from './support/flows';

const FONT_CONTENT = 'font bytes';

function createCacheFile(fileName: string, content: string) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
  return { file: new File(uri), mimeType: options?.mimeType };
}

it('shares a receipt as a named PDF with the font inlined', async () => {
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    return Object.assign(this, {
      downloaded: true,
      localUri: createCacheFile('font.ttf', FONT_CONTENT),
    });
  });
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => ({
    uri: createCacheFile('random.pdf', html),
    numberOfPages: 1,
  }));
  await completeRecharge();

  await pressButton(t('payments.result.shareReceipt'));

  const { file, mimeType } = await waitForSharedFile();
  expect(mimeType).toBe('application/pdf');
  expect(file.name).toMatch(/receipt.*\.pdf$/i);
  expect(await file.text()).toContain(`base64,${btoa(FONT_CONTENT)}`);
});

it('R1: shares the ledger as UTF-8 CSV with a byte order mark', async () => {
  await launchApp({ seedAccount: seedCustomer });
  await openTab('Reports');
  await pressButton(t('statements.export.title'));
  await screen.findByText(t('statements.entryCount', { count: 1 }), { exact: false });

  await pressButton(t('statements.export.share'));

  const { file, mimeType } = await waitForSharedFile();
  expect(mimeType).toBe('text/csv');
  expect(Buffer.from(await file.bytes()).toString()).toMatch(
    new RegExp(`^\uFEFF.+${CUSTOMER.name}`, 's')
  );
});

it("drafts a reminder with the platform's SMS URL syntax", async () => {
  const separator = Platform.select({ android: '?', ios: '&' });
  await openCustomer();

  await pressButton(t('ledger.customer.sms'));

  const expectedPrefix = `sms:${CUSTOMER.phone}${separator}body=Dear%20`;
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedPrefix))
  );
});
