import { cleanTypedText, LIMITS } from '@levelmark/core';
import { Textarea, TextInput, type TextInputProps } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type KeyboardEvent, type ReactElement, useState } from 'react';

interface CommitInputProps extends Pick<
  TextInputProps,
  'label' | 'aria-label' | 'placeholder' | 'description' | 'autoFocus' | 'type'
> {
  value: string;
  maxLength?: number;
  /** Lets Enter add a line. */
  isMultiline?: boolean;
  /** Saves `text`, or returns why it cannot be saved. */
  onCommit: (text: string) => string | undefined;
  onFocus?: () => void;
}

/** A field that saves on blur and on Enter. Escape restores the saved value. */
export function CommitInput({
  value,
  isMultiline,
  onCommit,
  ...inputProps
}: CommitInputProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; baseValue: string; error?: string }>();

  useWindowEvent('beforeunload', (event) => {
    if (draft) event.preventDefault();
  });

  function commitDraft(): void {
    if (!draft) return;
    if (draft.baseValue !== value) {
      setDraft({
        ...draft,
        baseValue: value,
        error: `Someone just changed this to “${value}”. Confirm yours again, or press Esc to keep theirs.`,
      });
      return;
    }
    const error = draft.text === value ? undefined : onCommit(cleanTypedText(draft.text));
    setDraft(error === undefined ? undefined : { ...draft, error });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing) return;
    if (event.key === 'Escape') setDraft(undefined);
    if (event.key === 'Enter' && !isMultiline) commitDraft();
  }

  const props = {
    ...inputProps,
    value: draft?.text ?? value,
    error: draft?.error,
    onChange: (event: { currentTarget: { value: string } }) =>
      setDraft({ text: event.currentTarget.value, baseValue: draft?.baseValue ?? value }),
    onBlur: commitDraft,
    onKeyDown: handleKeyDown,
  };
  return isMultiline ? (
    <Textarea autosize minRows={2} maxRows={8} maxLength={LIMITS.textLength} {...props} />
  ) : (
    <TextInput maxLength={LIMITS.nameLength} {...props} />
  );
}
