import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { useToast } from '@/components/ui';
import { useDevice } from '../useDevice';
import { type RequestFormOptions, useRequestForm } from '../useRequestForm';
import { useLedgerErrors } from './useLedgerErrors';

const RESET_OPTIONS = { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true };

interface LedgerFormOptions<Input extends FieldValues, Output> extends Pick<
  RequestFormOptions<Input, Output>,
  'schema' | 'defaultValues'
> {
  saveValues: (values: Output) => Promise<void>;
}

/**
 * A form that saves once. After a failure it keeps its values and returns `saveError`. Unedited
 * fields follow `defaultValues`, so that saving does not revert a change that synced meanwhile.
 */
export function useLedgerForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  saveValues,
}: LedgerFormOptions<Input, Output>) {
  const { haptics } = useDevice();
  const { hideToast } = useToast();
  const { getErrorMessage } = useLedgerErrors();
  const isSavedRef = useRef(false);
  const appliedDefaultsRef = useRef(defaultValues);
  const { form, submitForm, requestError } = useRequestForm({
    schema,
    defaultValues,
    async sendRequest(values) {
      // The form still takes input during its exit transition.
      if (isSavedRef.current) return;
      await saveValues(values);
      isSavedRef.current = true;
      haptics.playFeedback('success');
    },
  });

  useEffect(() => {
    if (shallowEqual(defaultValues, appliedDefaultsRef.current)) return;
    appliedDefaultsRef.current = defaultValues;
    form.reset(defaultValues, RESET_OPTIONS);
  }, [defaultValues, form]);

  // With the keyboard open, the previous save's toast would cover the first field.
  useEffect(() => hideToast(), [hideToast]);

  return { form, submitForm, saveError: requestError ? getErrorMessage(requestError) : null };
}
