import { RECHARGE_RANGE } from '@domain/payments/limits';
import type { operators } from './tables';

/** `017` gives `170` to `179`. */
function expandPrefixes(...dialledPrefixes: string[]): string[] {
  return dialledPrefixes.flatMap((dialledPrefix) =>
    Array.from({ length: 10 }, (_, digit) => `${dialledPrefix.slice(1)}${digit}`)
  );
}

function defineOperator(code: string, en: string, bn: string, prefixes: string[]) {
  return { code, localizedName: { en, bn }, prefixes, ...RECHARGE_RANGE };
}

export const DEFAULT_OPERATORS: (typeof operators.$inferInsert)[] = [
  defineOperator('grameenphone', 'Grameenphone', 'গ্রামীণফোন', expandPrefixes('017', '013')),
  defineOperator('banglalink', 'Banglalink', 'বাংলালিংক', expandPrefixes('019', '014')),
  defineOperator('robi', 'Robi', 'রবি', expandPrefixes('018')),
  defineOperator('airtel', 'Airtel', 'এয়ারটেল', expandPrefixes('016')),
  defineOperator('teletalk', 'Teletalk', 'টেলিটক', expandPrefixes('015')),
  defineOperator('skitto', 'Skitto', 'স্কিটো', []),
];
