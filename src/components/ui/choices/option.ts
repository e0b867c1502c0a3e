import type { IconName } from '../basics/Icon';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** A second line, in grids and option sheets. */
  detail?: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
