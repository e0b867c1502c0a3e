import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTimestamp, winsConflict } from './conflicts';

function buildVersion(name: string, updatedAtMs: number, deleted = false) {
  const updatedAt = new Date(updatedAtMs).toISOString();
  return { id: 'customer', name, phone: null, note: null, promisedDate: null, deleted, updatedAt };
}

test('the later version wins', () => {
  expect(winsConflict(buildVersion('A', 2), buildVersion('B', 1))).toBe(true);
  expect(winsConflict(buildVersion('B', 1), buildVersion('A', 2))).toBe(false);
});

test('a deletion wins against a later edit, in either order', () => {
  expect(winsConflict(buildVersion('A', 1, true), buildVersion('A', 2))).toBe(true);
  expect(winsConflict(buildVersion('A', 2), buildVersion('A', 1, true))).toBe(false);
});

test('the winner does not depend on the order of arrival', () => {
  const versionArbitrary = fc
    .tuple(fc.string(), fc.nat(2))
    .map(([name, updatedAtMs]) => buildVersion(name, updatedAtMs));
  const findWinner = (versions: ReturnType<typeof buildVersion>[]) =>
    versions.reduce((stored, incoming) => (winsConflict(incoming, stored) ? incoming : stored));

  fc.assert(
    fc.property(fc.array(versionArbitrary, { minLength: 2 }), (versions) => {
      expect(findWinner([...versions].reverse())).toEqual(findWinner(versions));
    })
  );
});

test('an edit outranks the version that it replaces, whatever the clock says', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (nowMs, replacedAtMs) => {
      const replaced = buildVersion('B', replacedAtMs);
      const edit = { ...replaced, name: 'A', updatedAt: createTimestamp(nowMs, replaced) };
      expect(winsConflict(edit, replaced)).toBe(true);
    })
  );
});
