import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button, useIsKeyboardVisible } from '@/components/ui';
import { RequestErrorBanner } from './RequestErrorBanner';

interface SubmitFooterProps {
  label: string;
  busy: boolean;
  error: Error | null;
  onSubmit: () => unknown;
}

/**
 * A form's pinned button and its request error. The error and the keyboard never show together,
 * because on a small phone they would leave no room for the fields.
 */
export function SubmitFooter({ label, busy, error, onSubmit }: SubmitFooterProps) {
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (error) Keyboard.dismiss();
  }, [error]);

  return (
    <>
      {!isKeyboardVisible && <RequestErrorBanner error={error} onRetry={onSubmit} />}
      <Button label={label} busy={busy} onPress={onSubmit} />
    </>
  );
}
