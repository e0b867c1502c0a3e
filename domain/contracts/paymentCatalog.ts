import { z } from 'zod';
import { poishaSchema } from '../money';

export const BILL_CATEGORIES = ['electricity', 'gas', 'water', 'internet'] as const;
export const BILL_ACCOUNT_FORMATS = ['digits', 'alphanumeric', 'username'] as const;

export const catalogCodeSchema = z.string().regex(/^[\w-]{1,40}$/);
export const localizedTextSchema = z.object({ en: z.string(), bn: z.string() });

const catalogItemSchema = z.object({
  code: z.string(),
  name: z.string(),
  localizedName: localizedTextSchema,
  minAmount: poishaSchema,
  maxAmount: poishaSchema,
  fee: poishaSchema,
  active: z.boolean(),
});

const operatorSchema = catalogItemSchema
  .extend({
    /** The first 3 digits after the country code, such as `171`. */
    prefixes: z.array(z.string()),
  })
  .meta({ id: 'Operator' });

const billerSchema = catalogItemSchema
  .extend({
    category: z.enum(BILL_CATEGORIES),
    fetchSupported: z.boolean(),
    /** A prepaid meter: the amount is typed and the payment returns tokens. */
    prepaid: z.boolean(),
    monthRequired: z.boolean(),
    accountLabel: localizedTextSchema,
    /** `accountPattern` in words, such as "13 digits". */
    accountHint: localizedTextSchema,
    accountFormat: z.enum(BILL_ACCOUNT_FORMATS),
    /** A regular expression that the normalised identifier must match. */
    accountPattern: z.string(),
  })
  .meta({ id: 'Biller' });

export const operatorListSchema = z.object({ items: z.array(operatorSchema) });
export const billerListSchema = z.object({ items: z.array(billerSchema) });

export type BillCategory = (typeof BILL_CATEGORIES)[number];
export type LocalizedText = z.output<typeof localizedTextSchema>;
export type Operator = z.output<typeof operatorSchema>;
export type Biller = z.output<typeof billerSchema>;
export type OperatorList = z.output<typeof operatorListSchema>;
export type BillerList = z.output<typeof billerListSchema>;
