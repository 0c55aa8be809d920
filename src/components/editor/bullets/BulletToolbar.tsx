import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, IconButton, KeyboardStickyView } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { MAX_BULLET_LENGTH } from '@/constants/limits';
import { findBullet, type BulletLocation } from '@/domain/editing/resumeLookup';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useEditor, useResumeValue, useViewValue } from '../scope/useEditor';
import { useBulletActions } from './useBulletActions';

/** The actions for the active bullet, in a bar that stays above the keyboard. */
export function BulletToolbar(): ReactElement | null {
  const { colors } = useVitaeTheme();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useLayout();
  const { updateView } = useEditor();
  const { addBullet, removeBullet } = useBulletActions();
  const location = useViewValue(({ activeBullet }) => activeBullet);
  const hasBullet = useResumeValue((resume) => Boolean(location && findBullet(resume, location)));
  if (!location || !hasBullet) return null;

  const addButtonProps = {
    label: 'Add bullet',
    icon: 'plus',
    onPress: () => addBullet(location, location.bulletId),
  } as const;

  function finishEditing(): void {
    Keyboard.dismiss();
    updateView({ activeBullet: null });
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        role="toolbar"
        aria-label="Bullet"
        style={[
          styles.toolbar,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {hasLargeText ? (
          <IconButton {...addButtonProps} tone="primary" />
        ) : (
          <Button {...addButtonProps} variant="text" style={styles.addButton} />
        )}
        <CharacterCount {...location} />
        <IconButton
          icon="trash-can-outline"
          label="Delete bullet"
          onPress={() => removeBullet(location)}
        />
        <IconButton icon="keyboard-close" label="Hide keyboard" onPress={finishEditing} />
      </View>
    </KeyboardStickyView>
  );
}

function CharacterCount(location: BulletLocation): ReactElement {
  const length = useResumeValue((resume) => findBullet(resume, location)?.text.length ?? 0);
  return (
    <AppText
      variant="caption"
      tone={length > MAX_BULLET_LENGTH ? 'red' : 'neutral'}
      style={styles.count}
    >
      {length} / {MAX_BULLET_LENGTH}
    </AppText>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
  },
  addButton: { flexShrink: 1 },
  count: { flexGrow: 1, paddingHorizontal: SPACING.xs, textAlign: 'right' },
});
