import { useEffect, useState } from 'react';

/**
 * Shows typed text until the owner's `value` arrives. In a sheet or dialog, `value` crosses a
 * portal one render late, and a native input given the stale value resets its text, which moves
 * the caret and cancels a Bangla keyboard's composition.
 */
export function useEchoedText(value: string, onChangeText: (text: string) => void) {
  const [typedText, setTypedText] = useState<string | null>(null);

  useEffect(() => {
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  return {
    value: typedText ?? value,
    onChangeText(text: string) {
      setTypedText(text);
      onChangeText(text);
    },
  };
}
