import type { Poisha } from '@domain/money';
import type { DeliveryProvider } from './delivery';

export interface AirtimeOrder {
  reference: string;
  /** E.164. */
  phone: string;
  /** A `code` of the `operators` table. */
  operator: string;
  amount: Poisha;
}

export type AirtimeProvider = DeliveryProvider<AirtimeOrder>;
