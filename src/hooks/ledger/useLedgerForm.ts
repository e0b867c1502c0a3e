import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useToast } from '@/components/ui';
import { useDevice } from '../useDevice';
import { type RequestFormOptions, useRequestForm } from '../useRequestForm';
import { useLedgerErrors } from './useLedgerErrors';

interface LedgerFormOptions<Input extends FieldValues, Output> extends Pick<
  RequestFormOptions<Input, Output>,
  'schema' | 'defaultValues'
> {
  saveValues: (values: Output) => Promise<void>;
}

/** A form that saves once. After a failure it keeps its values and returns `saveError`. */
export function useLedgerForm<Input extends FieldValues, Output extends FieldValues>({
  saveValues,
  ...formOptions
}: LedgerFormOptions<Input, Output>) {
  const { haptics } = useDevice();
  const { hideToast } = useToast();
  const { getErrorMessage } = useLedgerErrors();
  const isSavedRef = useRef(false);
  const { form, submitForm, requestError } = useRequestForm({
    ...formOptions,
    async sendRequest(values) {
      // The form still takes input during its exit transition.
      if (isSavedRef.current) return;
      await saveValues(values);
      isSavedRef.current = true;
      haptics.playFeedback('success');
    },
  });

  // With the keyboard open, the previous save's toast would cover the first field.
  useEffect(() => hideToast(), [hideToast]);

  return { form, submitForm, saveError: requestError ? getErrorMessage(requestError) : null };
}
