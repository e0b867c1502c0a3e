import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';

interface FieldErrorProps {
  message: string | null | undefined;
  align?: 'left' | 'center';
}

export function FieldError({ message, align }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="red" align={align}>
      {message}
    </Text>
  );
}
