import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Notice } from '../banner';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { FieldFrame } from './field-frame';
import { InputBox } from './input-box';
import { useSubmission, WRITE_FAILURE_MESSAGE } from './use-submission';

type TextPromptSheetProps = {
  title: string;
  label: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
};

/** Edits one line of text. It is open for as long as it is mounted. */
export function TextPromptSheet({
  title,
  label,
  initialText,
  schema,
  onSave,
  onClose,
}: TextPromptSheetProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isDiscardOffered, setIsDiscardOffered] = useState(false);
  const { status, submitOnce } = useSubmission();

  async function saveText(): Promise<void> {
    const result = schema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return;
    await submitOnce(async () => {
      await onSave(result.data);
      onClose();
    });
  }

  function requestClose(): void {
    if (text === initialText || isDiscardOffered) onClose();
    else setIsDiscardOffered(true);
  }

  return (
    <Sheet title={title} isOpen onClose={requestClose}>
      <FieldFrame label={label} error={error}>
        <InputBox
          aria-label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveText}
          tone={error ? 'danger' : undefined}
          enterKeyHint="done"
          autoFocus
        />
      </FieldFrame>
      {status === 'failed' && <Notice tone="danger" message={WRITE_FAILURE_MESSAGE} />}
      <Button label="Save" isBusy={status === 'saving'} onPress={saveText} />
      {isDiscardOffered && (
        <Button label="Discard what I typed" variant="secondary" onPress={onClose} />
      )}
    </Sheet>
  );
}
