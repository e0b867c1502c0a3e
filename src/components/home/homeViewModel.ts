import moment from 'moment';
import type { User } from '@domain/contracts/accounts';
import type { Transaction } from '@domain/contracts/transactions';
import {
  type CalendarDate,
  countDaysBetween,
  DHAKA_UTC_OFFSET_MINUTES,
  toDhakaDate,
} from '@domain/dates';

const ONBOARDING_DAY_COUNT = 7;

export type SetupStep = 'wallet' | 'ledger' | 'pin';

export function getTimeOfDay(nowMs: number) {
  const hour = moment(nowMs).utcOffset(DHAKA_UTC_OFFSET_MINUTES).hour();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

interface AccountUsage {
  account: Pick<User, 'createdAt' | 'pinSet' | 'walletBalance'>;
  recentTransactions: readonly Pick<Transaction, 'status'>[];
  customerCount: number;
  arePaymentsBlocked: boolean;
  today: CalendarDate;
}

/**
 * A new or unused account gets setup steps for both payments and the ledger. Later, an account
 * that uses only one of them is no longer asked about the other.
 */
export function getSetupSteps({
  account,
  recentTransactions,
  customerCount,
  arePaymentsBlocked,
  today,
}: AccountUsage): SetupStep[] {
  const usesWallet =
    account.walletBalance > 0 || recentTransactions.some(({ status }) => status === 'success');
  const usesLedger = customerCount > 0;
  const isNewAccount =
    countDaysBetween(toDhakaDate(account.createdAt), today) < ONBOARDING_DAY_COUNT;
  const isOnboarding = isNewAccount || (!usesWallet && !usesLedger);

  const steps: SetupStep[] = [];
  if (isOnboarding && !usesWallet && !arePaymentsBlocked) steps.push('wallet');
  if (isOnboarding && !usesLedger) steps.push('ledger');
  if (!account.pinSet && !arePaymentsBlocked) steps.push('pin');
  return steps;
}
