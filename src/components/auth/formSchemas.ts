import { z } from 'zod';
import type { TranslationKey } from '@/i18n/i18n';
import { accountPhoneSchema, nameSchema } from '@domain/contracts/common';
import { newPasswordSchema, passwordSchema, pinSchema } from '@domain/contracts/credentials';

interface FieldMessages {
  empty?: TranslationKey;
  invalid: TranslationKey;
}

/** A text field that follows the server's `contract`, with catalogue keys as its messages. */
export function createFieldSchema<Output>(
  contract: z.ZodType<Output>,
  { invalid, empty = invalid }: FieldMessages
) {
  return z.string().transform((text, context) => {
    const result = contract.safeParse(text);
    if (result.success) return result.data;

    const isEmpty = text === '' || result.error.issues[0]?.code === 'too_small';
    context.addIssue({ code: 'custom', message: isEmpty ? empty : invalid });
    return z.NEVER;
  });
}

export const phoneFieldSchema = createFieldSchema(accountPhoneSchema, {
  empty: 'common.phoneErrors.required',
  invalid: 'common.phoneErrors.invalidAccount',
});

export const nameFieldSchema = createFieldSchema(nameSchema, {
  empty: 'auth.fieldErrors.nameRequired',
  invalid: 'auth.fieldErrors.tooLong',
});

export const pinFieldSchema = createFieldSchema(pinSchema, {
  invalid: 'auth.fieldErrors.pinInvalid',
});

export const passwordFormSchema = z.object({
  password: createFieldSchema(passwordSchema, {
    empty: 'auth.fieldErrors.passwordRequired',
    invalid: 'errors.codes.wrong_password',
  }),
});

export const newPasswordFormSchema = z
  .object({
    newPassword: createFieldSchema(newPasswordSchema, {
      invalid: 'auth.fieldErrors.passwordRules',
    }),
    confirmation: createFieldSchema(passwordSchema, {
      empty: 'auth.fieldErrors.confirmationRequired',
      invalid: 'auth.fieldErrors.passwordMismatch',
    }),
  })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
    message: 'auth.fieldErrors.passwordMismatch' satisfies TranslationKey,
  });

export type NewPasswordValues = z.input<typeof newPasswordFormSchema>;
