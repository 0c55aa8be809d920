import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Dialog, type DialogProps } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { JobKeyword } from '@/types/keyword.types';

import { KeywordText } from './KeywordText';

export interface KeywordDialogProps extends Omit<DialogProps, 'children'> {
  jobId: string;
  keyword: JobKeyword;
  /** Where `quote` comes from. */
  quoteSource: string;
  quote: string;
}

/** Quotes a keyword in its context, and lets the user dismiss it as wrong for the job. */
export function KeywordDialog({
  jobId,
  keyword,
  quoteSource,
  quote,
  ...dialogProps
}: KeywordDialogProps): ReactElement {
  const { dismissKeyword } = useStoreActions('matchStore');
  const { colors } = useVitaeTheme();
  return (
    <Dialog {...dialogProps}>
      <View style={[styles.quote, { borderColor: colors.outlineVariant }]}>
        <AppText variant="caption" tone="neutral" weight="medium">
          {quoteSource}
        </AppText>
        <KeywordText text={quote} keywords={[keyword]} />
      </View>
      <Button
        variant="text"
        isCompact
        icon="eye-off-outline"
        label="Dismiss for this job"
        onPress={() => {
          dialogProps.onDismiss();
          dismissKeyword(jobId, keyword.term);
        }}
        style={styles.dismissButton}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  quote: { gap: SPACING.xs, paddingLeft: SPACING.md, borderLeftWidth: 3 },
  dismissButton: { alignSelf: 'flex-start', marginLeft: -SPACING.md },
});
