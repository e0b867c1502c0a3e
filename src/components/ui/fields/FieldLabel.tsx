import { Text } from '../basics/Text';

interface FieldLabelProps {
  label: string;
}

/** Hidden from screen readers, which read the same label from the control. */
export function FieldLabel({ label }: FieldLabelProps) {
  return (
    <Text aria-hidden variant="label" color="textSecondary">
      {label}
    </Text>
  );
}
