import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import { useToast } from '@/components/ui';
import { type RequestFormOptions, useRequestForm } from '../useRequestForm';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

/** A form that guards unsaved text, and after saving closes its screen with `savedMessage`. */
export function useSettingsForm<Input extends FieldValues, Output extends FieldValues>({
  savedMessage,
  sendRequest,
  ...options
}: RequestFormOptions<Input, Output> & { savedMessage: string }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { form, ...submission } = useRequestForm({ ...options, sendRequest: saveAndCloseForm });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveAndCloseForm(values: Output): Promise<void> {
    await sendRequest(values);
    showToast({ message: savedMessage });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { form, controls: { ...submission, discardDialog } };
}

export type SettingsFormControls = ReturnType<typeof useSettingsForm>['controls'];
