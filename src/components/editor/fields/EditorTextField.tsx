import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';

import { useEditor } from '../scope/useEditor';
import { FieldAnchor } from './FieldAnchor';
import { NEXT_FIELD_PROPS } from './fieldFocus';

export interface EditorTextFieldProps extends Omit<TextFieldProps, 'ref'> {
  path: string;
}

/** A text field that can be requested by `path`. Focusing it starts a new undo step. */
export function EditorTextField({
  path,
  containerStyle,
  onFocus,
  ...props
}: EditorTextFieldProps): ReactElement {
  const { resumeId, updateView } = useEditor();
  const { endUndoGroup } = useStoreActions('editorStore');
  const inputRef = useRef<TextInput>(null);

  const handleFocus: TextFieldProps['onFocus'] = (event) => {
    endUndoGroup(resumeId);
    updateView({ activeBullet: null });
    onFocus?.(event);
  };

  return (
    <FieldAnchor path={path} inputRef={inputRef} style={containerStyle}>
      <TextField
        ref={inputRef}
        autoComplete="off"
        {...(!props.multiline && NEXT_FIELD_PROPS)}
        {...props}
        onFocus={handleFocus}
      />
    </FieldAnchor>
  );
}
