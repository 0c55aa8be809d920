import { useState, type ReactElement } from 'react';

import type { Resume } from '@/types/resume.types';

import { useEditor, useResumeValue } from '../scope/useEditor';
import { EditorTextField, type EditorTextFieldProps } from './EditorTextField';

export const LINK_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface ResumeTextFieldProps extends EditorTextFieldProps {
  selectText: (resume: Resume) => string;
  applyText: (draft: Resume, text: string) => void;
  /** Checks text that is not blank. The message is not shown while the user types. */
  findError?: (text: string) => string | undefined;
}

/** A text field bound to one value of the resume. Every keystroke is stored. */
export function ResumeTextField({
  selectText,
  applyText,
  findError,
  ...props
}: ResumeTextFieldProps): ReactElement {
  const { editResume } = useEditor();
  const text = useResumeValue(selectText);
  const [isTyping, setIsTyping] = useState(false);

  function handleChange(newText: string): void {
    setIsTyping(true);
    editResume((draft) => applyText(draft, newText), { undoGroup: props.path });
  }

  return (
    <EditorTextField
      {...props}
      value={text}
      errorMessage={isTyping || !text.trim() ? undefined : findError?.(text)}
      onChangeText={handleChange}
      onBlur={() => setIsTyping(false)}
    />
  );
}
