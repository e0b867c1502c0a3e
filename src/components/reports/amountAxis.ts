import { type Poisha, convertTakaToPoisha } from '@domain/money';

const MAX_STEP_COUNT = 5;
const MIN_AXIS_MAXIMUM = convertTakaToPoisha(10);

/** An axis of round steps whose last gridline is at or above the tallest bar. */
export function getAmountAxis(amounts: Poisha[]) {
  const largestAmount = Math.max(MIN_AXIS_MAXIMUM, ...amounts);
  const minimumStep = largestAmount / MAX_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
  const stepCount = Math.ceil(largestAmount / step);
  return { maximum: stepCount * step, stepCount };
}
