import { describe, expect, it } from 'vitest';
import { buildReceipt } from '@/services/transactions/receipt';
import { DEFAULT_BILLERS } from '@server/catalog/defaultBillers';
import { buildTransaction } from '@test/support/buildTransaction';

const ACCOUNT = '0728461935';

describe.each(['en', 'bn'] as const)('every biller’s receipt in %s', (language) => {
  function listRows({ accountLabel }, billNumber = '202612483920') {
    const transaction = buildTransaction({ kind: 'bill', target: ACCOUNT, billNumber });
    return buildReceipt(transaction, language, accountLabel).details;
  }

  it('labels the account as its form does', () => {
    for (const biller of DEFAULT_BILLERS) {
      const label = biller.accountLabel[language];
      expect(listRows(biller)).toContainEqual({ label, value: ACCOUNT });
    }
  });

  it('uses no label twice', () => {
    for (const biller of DEFAULT_BILLERS) {
      const labels = listRows(biller).map(({ label }) => label);
      expect(labels, biller.code).toEqual([...new Set(labels)]);
    }
  });

  it('shows a bill number that equals the account once', () => {
    for (const biller of DEFAULT_BILLERS) {
      expect(listRows(biller, ACCOUNT).filter(({ value }) => value === ACCOUNT)).toHaveLength(1);
    }
  });
});
