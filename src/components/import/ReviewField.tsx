import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, TextField, type TextFieldProps } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Resume } from '@/types/resume.types';

export interface ReviewFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  /** Shown until the user types. The field then shows the typed text, untrimmed. */
  storedText: string;
  isDoubtful?: boolean;
  applyText: (draft: Resume, text: string) => void;
  /** Runs when the field loses focus after an edit. The field then shows `storedText` again. */
  applyOnBlur?: (draft: Resume) => void;
}

/** A field that edits the resume under review, marked when the parser was unsure of it. */
export function ReviewField({
  storedText,
  isDoubtful,
  applyText,
  applyOnBlur,
  containerStyle,
  contentStyle,
  ...props
}: ReviewFieldProps): ReactElement {
  const { editReview } = useStoreActions('importStore');
  const { tones } = useVitaeTheme();
  const [typedText, setTypedText] = useState<string>();
  const [isEdited, setIsEdited] = useState(false);
  const text = typedText ?? storedText;
  const isMarked = isDoubtful && !isEdited && !props.errorMessage;
  const warning = text
    ? 'We’re not sure we read this right. Please check it.'
    : 'We didn’t find this. Add it if you have it.';

  function changeText(value: string): void {
    setTypedText(value);
    setIsEdited(true);
    editReview((draft) => applyText(draft, value));
  }

  function handleBlur(): void {
    if (!applyOnBlur || typedText === undefined) return;
    editReview(applyOnBlur);
    setTypedText(undefined);
  }

  return (
    <View style={containerStyle}>
      <TextField
        {...props}
        value={text}
        onChangeText={changeText}
        onBlur={handleBlur}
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
