import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef } from 'react';
import { type FieldValues, FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';
import { Notice } from '../banner';
import { Button } from '../button';
import { DeleteButton } from '../dialogs/delete-button';
import { useDialogs } from '../dialogs/dialog-context';
import type { DeleteOptions } from '../dialogs/use-delete-action';
import { navigateBack } from '../navigate-back';
import { Screen } from '../screen';
import { useFocusGuard } from '../use-focus-guard';
import { useSubmission, WRITE_FAILURE_MESSAGE } from './use-submission';

type FormScreenProps<Values extends FieldValues, Output, Result> = {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  onSave: (values: Output) => Promise<Result>;
  /** Leaves the screen. The default goes back. */
  onSaved?: (result: Result) => void;
  /** Adds a delete button, for a record that has no detail screen. */
  deletion?: Omit<DeleteOptions, 'onDeleted'>;
  children: ReactNode;
};

/** The container of every form: it handles double taps, unsaved input and failed writes. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  form,
  saveLabel,
  onSave,
  onSaved = navigateBack,
  deletion,
  children,
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const { isDirty, errors } = useFormState({ control: form.control });
  const { status, submitOnce } = useSubmission();
  const allowLeaving = useUnsavedInputGuard(isDirty);
  const leaveIfFocused = useFocusGuard();
  const errorMessage = findFirstErrorMessage(errors);

  async function saveAndLeave(values: Output): Promise<void> {
    const result = await onSave(values);
    allowLeaving();
    leaveIfFocused(() => onSaved(result));
  }

  function leaveDeletedRecord(): void {
    allowLeaving();
    navigateBack();
  }

  return (
    <Screen
      variant="modal"
      title={title}
      actions={deletion && <DeleteButton {...deletion} onDeleted={leaveDeletedRecord} />}
      footer={
        <>
          {errorMessage ? (
            <Notice tone="danger" message={`Check the marked field. ${errorMessage}`} />
          ) : null}
          {status === 'failed' && <Notice tone="danger" message={WRITE_FAILURE_MESSAGE} />}
          <Button
            label={saveLabel}
            isBusy={status === 'saving'}
            onPress={form.handleSubmit((values) => submitOnce(() => saveAndLeave(values)))}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}

/** Asks before any navigation removes a changed form. Returns the function that lifts the guard. */
function useUnsavedInputGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}

/** The marked field may be scrolled out of sight, so the footer repeats its message. */
function findFirstErrorMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findFirstErrorMessage).find(Boolean);
}
