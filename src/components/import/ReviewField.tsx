import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, TextField, type TextFieldProps } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Resume } from '@/types/resume.types';

export interface ReviewFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** The text at the first render. The field then keeps what is typed, spaces and all. */
  initialText: string;
  isDoubtful?: boolean;
  applyText: (draft: Resume, text: string) => void;
}

/** A field that edits the resume under review, marked when the parser was unsure of it. */
export function ReviewField({
  initialText,
  isDoubtful,
  applyText,
  containerStyle,
  contentStyle,
  ...props
}: ReviewFieldProps): ReactElement {
  const { editReview } = useStoreActions('importStore');
  const { tones } = useVitaeTheme();
  const [text, setText] = useState(initialText);
  const [isEdited, setIsEdited] = useState(false);
  const isMarked = isDoubtful && !isEdited && !props.errorMessage;
  const warning = text
    ? 'We’re not sure we read this right. Please check it.'
    : 'We didn’t find this. Add it if you have it.';

  function changeText(value: string): void {
    setText(value);
    setIsEdited(true);
    editReview((draft) => applyText(draft, value));
  }

  return (
    <View style={containerStyle}>
      <TextField
        {...props}
        value={text}
        onChangeText={changeText}
        contentStyle={[contentStyle, isMarked && styles.markedInput]}
        {...(isMarked && {
          outlineColor: tones.orange.text,
          activeOutlineColor: tones.orange.text,
          accessibilityHint: warning,
        })}
      />
      {isMarked && (
        <>
          <View style={styles.icon}>
            <Icon name="alert-circle-outline" size={20} tone="orange" />
          </View>
          <AppText variant="caption" tone="orange" style={styles.warning}>
            {warning}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  markedInput: { paddingRight: 44 },
  icon: { position: 'absolute', top: 22, right: 14, pointerEvents: 'none' },
  warning: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
