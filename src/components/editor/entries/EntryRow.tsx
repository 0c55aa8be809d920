import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon, Touchable } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { ENTRY_FORMS } from '@/data/entryForms';
import { formatDateRange } from '@/domain/dates/resumeDates';
import { findEntryError, formatYearRange } from '@/domain/editing/cardStatus';
import { countBulletHints } from '@/domain/editing/findBulletHint';
import { findEntry, type EntryLocation } from '@/domain/editing/resumeLookup';
import { isBlankEntry } from '@/domain/editing/resumeSections';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { DetailSectionType } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { useEditor, useResumeValue } from '../scope/useEditor';
import { DragHandle } from '../sorting/DragHandle';
import { useMaxTitleScale } from '../useMaxTitleScale';
import { EntryMenu } from './EntryMenu';

/** Aligns the row's menu and chevron with those of the section header. */
const CHEVRON_WIDTH = 28;

interface EntryRowProps {
  location: EntryLocation;
  sectionType: DetailSectionType;
  /** Whether the entry's form is inline below the row. */
  isOpen: boolean;
}

/** Prevents a line break in `range`. A word joiner is needed too, since a line may end at a dash. */
function makeUnbreakable(range: string): string {
  return range.replace(/ /g, '\u00a0').replace('–', '–\u2060');
}

export function EntryRow({ location, sectionType, isOpen }: EntryRowProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { isWide, isNarrow, hasLargeText } = useLayout();
  const maxTitleScale = useMaxTitleScale();
  const { resumeId, updateView } = useEditor();
  const { title, org, dates, years, error, hintCount, isHidden, isBlank } = useResumeValue(
    (resume) => {
      const entry = findEntry(resume, location);
      return {
        title: entry?.title.trim() || ENTRY_FORMS[sectionType].untitledLabel,
        org: entry?.org.trim() ?? '',
        dates: entry ? formatDateRange(entry) : '',
        years: entry ? formatYearRange(entry) : '',
        error: entry && findEntryError(entry),
        hintCount: entry && !entry.hidden ? countBulletHints(entry, sectionType) : 0,
        isHidden: Boolean(entry?.hidden),
        isBlank: Boolean(entry && isBlankEntry(entry)),
      };
    },
  );
  const label = [
    title,
    org,
    dates,
    isHidden && 'hidden',
    error,
    hintCount > 0 && formatCount(hintCount, 'hint'),
  ]
    .filter(Boolean)
    .join(', ');

  const details = isBlank
    ? 'Not filled in yet'
    : [org, makeUnbreakable(isWide ? dates : years)].filter(Boolean).join(isNarrow ? '\n' : ' · ');

  const badge = isHidden ? (
    <Badge label="Hidden" icon="eye-off-outline" />
  ) : (
    hintCount > 0 && <Badge label={String(hintCount)} icon="lightbulb-outline" tone="orange" />
  );
  const maxLineCount = isNarrow ? 4 : 2;

  function handlePress(): void {
    if (isWide) updateView({ openEntryId: isOpen ? null : location.entryId, activeBullet: null });
    else router.push(`/resumes/${resumeId}/entries/${location.entryId}`);
  }

  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      <DragHandle itemKind="entry" />
      <Touchable
        aria-label={label}
        aria-expanded={isWide ? isOpen : undefined}
        style={styles.button}
        onPress={handlePress}
      >
        <View style={styles.text}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={maxTitleScale}
            tone={isHidden ? 'neutral' : 'default'}
            numberOfLines={maxLineCount}
          >
            {title}
          </AppText>
          {details !== '' && (
            <AppText
              variant="caption"
              tone="neutral"
              maxFontSizeMultiplier={maxTitleScale}
              numberOfLines={maxLineCount}
            >
              {details}
            </AppText>
          )}
          {error && (
            <AppText variant="caption" tone="red" weight="medium">
              {error}
            </AppText>
          )}
          {hasLargeText && badge}
        </View>
        {!hasLargeText && badge}
        {isWide && (
          <View style={styles.chevron}>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
          </View>
        )}
      </Touchable>
      <View style={isWide && styles.menuBeforeChevron}>
        <EntryMenu location={location} title={title} isHidden={isHidden} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  button: {
    flex: 1,
    minHeight: 56,
    marginLeft: -SPACING.sm,
    paddingLeft: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  chevron: {
    width: CHEVRON_WIDTH,
    marginLeft: TOUCH_TARGET_SIZE - SPACING.sm,
    alignItems: 'flex-start',
    paddingLeft: 2,
  },
  menuBeforeChevron: { position: 'absolute', right: CHEVRON_WIDTH },
});
