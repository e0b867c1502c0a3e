import { parseMobileNumber } from '@domain/phone';
import { toLatinDigits } from '@domain/text';
import type { ProviderOutcome } from '../../providerOutcomes';

function toTargetKey(target: string): string {
  return parseMobileNumber(target) ?? toLatinDigits(target).replace(/\W/g, '').toLowerCase();
}

/** How the airtime and bill stand-ins respond: per number or bill account, else the default. */
export function createOutcomeSettings() {
  let defaultOutcome: ProviderOutcome = 'success';
  const outcomesByTarget = new Map<string, ProviderOutcome>();
  return {
    setOutcome(outcome: ProviderOutcome, target?: string): void {
      if (target === undefined) defaultOutcome = outcome;
      else outcomesByTarget.set(toTargetKey(target), outcome);
    },
    getOutcome(target = ''): ProviderOutcome {
      return outcomesByTarget.get(toTargetKey(target)) ?? defaultOutcome;
    },
  };
}

export type OutcomeSettings = ReturnType<typeof createOutcomeSettings>;
