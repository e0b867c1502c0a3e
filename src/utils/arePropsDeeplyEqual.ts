import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * The `memo` comparison for a list row. react-query reuses an item only at the same index, so
 * inserting one row would otherwise render every row below it again.
 */
export function arePropsDeeplyEqual<Props>(previousProps: Props, nextProps: Props): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
