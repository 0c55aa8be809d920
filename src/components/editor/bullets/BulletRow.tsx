import { memo, useCallback, useRef, type ReactElement } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';

import { IconButton } from '@/components/common';
import { RADII } from '@/constants/designTokens';
import { ENTRY_FORMS } from '@/data/entryForms';
import { findBulletHint, isBulletTooLong } from '@/domain/editing/findBulletHint';
import { findBullet, type BulletLocation } from '@/domain/editing/resumeLookup';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { DetailSectionType } from '@/types/resume.types';

import { FieldAnchor } from '../fields/FieldAnchor';
import { useEditor, useResumeValue, useViewValue } from '../scope/useEditor';
import { DragHandle } from '../sorting/DragHandle';
import { BulletFooter, getFooterText } from './BulletFooter';
import { BulletInput } from './BulletInput';
import { BulletMenu } from './BulletMenu';
import { formatBulletPath, useBulletActions } from './useBulletActions';

interface BulletRowProps extends BulletLocation {
  sectionType: DetailSectionType;
  index: number;
}

export const BulletRow = memo(function BulletRow({
  sectionType,
  sectionId,
  entryId,
  bulletId,
  index,
}: BulletRowProps): ReactElement {
  const location = { sectionId, entryId, bulletId };
  const { colors } = useVitaeTheme();
  const { resumeId, updateView } = useEditor();
  const { endUndoGroup } = useStoreActions('editorStore');
  const { changeBulletText, removeBullet } = useBulletActions();
  const inputRef = useRef<TextInput>(null);
  const isActive = useViewValue(({ activeBullet }) => activeBullet?.bulletId === bulletId);
  const text = useResumeValue((resume) => findBullet(resume, location)?.text ?? '');

  const isTooLong = isBulletTooLong(text);
  const isBlank = !text.trim();
  const hint = isActive || isTooLong ? findBulletHint(text, sectionType) : undefined;
  const activeBorderColor = isActive ? colors.primary : colors.background;
  const rowColors = {
    backgroundColor: isActive ? colors.surface : colors.background,
    borderColor: isTooLong ? colors.error : activeBorderColor,
  };

  const openImproveSheet = useCallback(() => {
    Keyboard.dismiss();
    updateView({ improvedBullet: { sectionId, entryId, bulletId } });
  }, [bulletId, entryId, sectionId, updateView]);

  function handleFocus(): void {
    endUndoGroup(resumeId);
    updateView({ activeBullet: location });
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Backspace' || text !== '' || index === 0) return;
    // The key would otherwise also delete a character of the bullet that receives the focus.
    event.preventDefault();
    removeBullet(location);
  }

  return (
    <FieldAnchor
      path={formatBulletPath(location)}
      inputRef={inputRef}
      style={[styles.bullet, rowColors]}
    >
      <View style={styles.row}>
        <View style={styles.control}>
          <DragHandle itemKind="bullet" />
        </View>
        <BulletInput
          ref={inputRef}
          aria-label={`Bullet ${index + 1}`}
          text={text}
          markedRanges={hint?.ranges ?? []}
          placeholder={ENTRY_FORMS[sectionType].bulletPlaceholder}
          onChangeText={(newText) => changeBulletText(location, newText)}
          onFocus={handleFocus}
          onKeyPress={handleKeyPress}
        />
        <View style={styles.control}>
          {isActive || isBlank ? (
            <BulletMenu {...location} />
          ) : (
            <IconButton
              icon="auto-fix"
              size={20}
              tone="primary"
              label={`Improve bullet ${index + 1}`}
              onPress={openImproveSheet}
            />
          )}
        </View>
      </View>
      {(isActive || isTooLong) && (
        <BulletFooter
          {...getFooterText(hint, isBlank)}
          onImprove={isActive && !isBlank ? openImproveSheet : undefined}
        />
      )}
    </FieldAnchor>
  );
});

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  bullet: { borderWidth: BORDER_WIDTH, borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  control: { marginVertical: -BORDER_WIDTH },
});
