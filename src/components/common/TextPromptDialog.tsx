import { useRef, useState, type ReactElement } from 'react';

import { Dialog } from './Dialog';
import { TextField } from './TextField';

export interface TextPromptDialogProps {
  title: string;
  fieldLabel: string;
  initialValue?: string;
  confirmLabel?: string;
  /** Shown when the field is blank. Without it, a blank value is accepted. */
  requiredMessage?: string;
  onConfirm: (text: string) => void;
  onDismiss: () => void;
}

/** Asks for one line of text. Mount it while it is open. */
export function TextPromptDialog({
  title,
  fieldLabel,
  initialValue = '',
  confirmLabel = 'Save',
  requiredMessage,
  onConfirm,
  onDismiss,
}: TextPromptDialogProps): ReactElement {
  const text = useRef(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChange(value: string): void {
    text.current = value;
    setErrorMessage(undefined);
  }

  function handleConfirm(): void {
    const value = text.current.trim();
    if (value === '' && requiredMessage) setErrorMessage(requiredMessage);
    else onConfirm(value);
  }

  return (
    <Dialog
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      <TextField
        label={fieldLabel}
        defaultValue={initialValue}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={handleChange}
        onSubmitEditing={handleConfirm}
      />
    </Dialog>
  );
}
