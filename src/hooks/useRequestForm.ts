import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { type ErrorCode, getErrorCode } from '@/api/errors/ApiError';
import { useErrorMessage } from './useErrorMessage';

export interface RequestFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  sendRequest: (values: Output) => Promise<unknown>;
  /** Error codes shown under a field. Any other failure is returned as `requestError`. */
  errorFields?: Partial<Record<ErrorCode, FieldPath<Input>>>;
}

/** A validated form whose submission is one request. */
export function useRequestForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  errorFields = {},
}: RequestFormOptions<Input, Output>) {
  const getErrorMessage = useErrorMessage();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);
  const { mutateAsync, error, isPending } = useMutation({
    mutationFn: (values: Output) => sendRequest(values),
    onError(failure) {
      const field = errorFields[getErrorCode(failure)];
      if (field) form.setError(field, { message: getErrorMessage(failure) }, { shouldFocus: true });
    },
  });

  async function submitForm() {
    // Enter and the button can both fire before `isPending` has rendered.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      // The mutation's state holds the failure.
      await form.handleSubmit((values) => mutateAsync(values).catch(() => undefined))();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const requestError = errorFields[getErrorCode(error)] ? null : error;
  return { form, submitForm, isPending, requestError };
}
