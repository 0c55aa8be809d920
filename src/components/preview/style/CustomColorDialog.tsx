import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog, Icon, TextField, Touchable } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { BRAND_COLORS } from '@/constants/palettes';
import { parseHexColor } from '@/domain/templates/resumeStyles';

import { COLOR_SWATCHES } from './styleOptions';

interface CustomColorDialogProps {
  initialColor: string;
  onConfirm: (color: string) => void;
  onDismiss: () => void;
}

export function CustomColorDialog({
  initialColor,
  onConfirm,
  onDismiss,
}: CustomColorDialogProps): ReactElement {
  const [text, setText] = useState(initialColor.toUpperCase());
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // The field is uncontrolled, as in every dialog, so a swatch sets its text by remounting it.
  const [fieldKey, setFieldKey] = useState(0);
  const color = parseHexColor(text);
  const submitColor = (): void => (color ? onConfirm(color) : setWasSubmitted(true));

  function chooseSwatch(swatchColor: string): void {
    setText(swatchColor);
    setFieldKey(fieldKey + 1);
  }

  return (
    <Dialog
      title="Any colour"
      message="A light colour is darkened where text needs it."
      confirmLabel="Use colour"
      onConfirm={submitColor}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" aria-label="Colours" style={styles.grid}>
        {COLOR_SWATCHES.map((swatch) => (
          <Touchable
            key={swatch.name}
            role="radio"
            aria-label={swatch.name}
            aria-checked={swatch.color === color}
            onPress={() => chooseSwatch(swatch.color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: swatch.color }]}>
              {swatch.color === color && <Icon name="check" size={18} color={BRAND_COLORS.paper} />}
            </View>
          </Touchable>
        ))}
      </View>
      <View style={styles.fieldRow}>
        <View style={[styles.sample, { backgroundColor: color ?? initialColor }]} />
        <TextField
          label="Hex code"
          key={fieldKey}
          defaultValue={text}
          onChangeText={setText}
          onSubmitEditing={submitColor}
          autoCapitalize="characters"
          autoCorrect={false}
          errorMessage={wasSubmitted && !color ? 'Enter 6 characters from 0–9 and A–F.' : undefined}
          containerStyle={styles.field}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: '20%',
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  fieldRow: { flexDirection: 'row', gap: SPACING.md },
  sample: { marginTop: 6, width: 52, height: 52, borderRadius: RADII.control },
  field: { flex: 1 },
});
