import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, type TextTone } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { findOnePageStyle } from '@/domain/templates/findOnePageStyle';
import { MIN_TEXT_SIZE_PT } from '@/domain/templates/resumeStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ResumeStyle } from '@/types/resume.types';

import type { PagePreview } from '../usePagePreview';

interface FitResult {
  /** The message is shown only while the resume has this style and page count. */
  style: ResumeStyle;
  pageCount: number | null;
  message: string;
  tone: TextTone;
}

interface FitToPageButtonProps {
  style: ResumeStyle;
  preview: PagePreview;
  onChange: (changes: Partial<ResumeStyle>) => void;
}

export function FitToPageButton({
  style,
  preview: { countPages, pageCount },
  onChange,
}: FitToPageButtonProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);
  const [result, setResult] = useState<FitResult>();
  const shownResult =
    result?.pageCount === pageCount && isEqual(result.style, style) ? result : undefined;
  useAnnouncement(shownResult?.message);

  async function fitToPage(): Promise<FitResult> {
    const fittedStyle = await findOnePageStyle(style, countPages);
    if (!fittedStyle) {
      return {
        style,
        pageCount,
        tone: 'orange',
        message: `Too long for one page, even at ${MIN_TEXT_SIZE_PT}\u00a0pt. Shorten or hide some entries.`,
      };
    }
    const { sizePt, spacing } = fittedStyle;
    onChange({ sizePt, spacing });
    return {
      style: fittedStyle,
      pageCount: 1,
      tone: 'green',
      message: `Fits at ${sizePt} pt with ${spacing} spacing.`,
    };
  }

  async function handlePress(): Promise<void> {
    setIsSearching(true);
    setResult(
      await fitToPage().catch((): FitResult => ({
        style,
        pageCount,
        tone: 'red',
        message: 'The preview isn’t ready. Try again.',
      })),
    );
    setIsSearching(false);
  }

  return (
    <View style={styles.row}>
      <Button
        label="Fit to one page"
        variant="tonal"
        icon="arrow-collapse-vertical"
        isCompact
        isLoading={isSearching}
        onPress={handlePress}
      />
      <AppText
        variant="caption"
        role="status"
        tone={shownResult?.tone ?? 'neutral'}
        style={styles.message}
      >
        {shownResult?.message ?? 'Picks the roomiest size and spacing that fit.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The message wraps above the button, since the space below it may be scrolled out of view.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexBasis: 110 },
});
