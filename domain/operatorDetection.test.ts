import { expect, test } from 'vitest';
import { detectOperator } from './operatorDetection';

const operators = [
  { code: 'grameenphone', prefixes: ['171', '130'] },
  { code: 'robi', prefixes: ['181'] },
];

test.each([
  ['+8801712345678', 'grameenphone'],
  ['০১৩০', 'grameenphone'],
  ['181', 'robi'],
  ['017', undefined],
  ['01112345678', undefined],
])('detectOperator maps %j to %s', (input, expectedCode) => {
  expect(detectOperator(input, operators)?.code).toBe(expectedCode);
});
