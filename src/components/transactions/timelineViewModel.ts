import type { StatusChange, Transaction, TransactionStatus } from '@domain/contracts/transactions';
import { isUnsettled } from '@domain/payments/transactionRules';
import { type Appearance, STATUS_APPEARANCE } from './transactionAppearance';

export interface TimelineStep extends Appearance {
  name:
    TransactionStatus | 'topupPending' | 'topupSuccess' | 'withSupport' | 'awaitingConfirmation';
  /** Null for the step that has not happened yet. */
  at: string | null;
}

const TOPUP_STEP_NAMES: Partial<Record<TransactionStatus, TimelineStep['name']>> = {
  pending: 'topupPending',
  success: 'topupSuccess',
};

export function buildTimelineSteps({
  kind,
  status,
  timeline,
  sentToSupportAt,
}: Transaction): TimelineStep[] {
  const toStep = (change: StatusChange) => ({
    name: (kind === 'topup' && TOPUP_STEP_NAMES[change.status]) || change.status,
    at: change.at,
    // Starting and debiting are complete steps, whatever the outcome.
    ...STATUS_APPEARANCE[isUnsettled(change.status) ? 'success' : change.status],
  });

  const steps = timeline.map(toStep);
  if (sentToSupportAt !== null) {
    steps.push({ name: 'withSupport', at: sentToSupportAt, icon: 'headset-outline', tone: 'blue' });
    steps.sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  }
  return isUnsettled(status)
    ? [...steps, { name: 'awaitingConfirmation', at: null, ...STATUS_APPEARANCE.pending }]
    : steps;
}
