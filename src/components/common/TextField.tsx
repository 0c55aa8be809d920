import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADII, SPACING, TYPOGRAPHY } from '@/constants/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';

export interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'mode'
> {
  label: string;
  errorMessage?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  containerStyle,
  value,
  defaultValue = '',
  onChangeText,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useVitaeTheme();
  // Paper would pass `defaultValue` on together with a `value` of its own, which React rejects.
  const [uncontrolledValue, setUncontrolledValue] = useState(defaultValue);
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  function handleChangeText(text: string): void {
    if (value === undefined) setUncontrolledValue(text);
    onChangeText?.(text);
  }

  return (
    <View style={containerStyle}>
      <TextInput
        mode="outlined"
        label={label}
        value={value ?? uncontrolledValue}
        onChangeText={handleChangeText}
        aria-label={label}
        aria-invalid={Boolean(errorMessage)}
        error={Boolean(errorMessage)}
        outlineStyle={styles.outline}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[
          styles.input,
          !props.multiline && styles.singleLine,
          { backgroundColor: colors.surface },
          style,
        ]}
        {...props}
      />
      {errorMessage ? (
        <AppText variant="caption" tone="red" role="alert" style={styles.message}>
          {errorMessage}
        </AppText>
      ) : (
        Boolean(hint) && (
          <AppText variant="caption" tone="neutral" style={styles.message}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TYPOGRAPHY.input.fontSize },
  singleLine: { minHeight: 52 },
  outline: { borderRadius: RADII.control },
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
