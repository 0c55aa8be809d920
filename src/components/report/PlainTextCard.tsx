import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useServices, useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { formatCount } from '@/utils/formatCount';

interface PlainTextCardProps {
  text: string;
  wordCount: number;
  /** The lines of `text` that are drawn in the accent colour. */
  headings: string[];
}

export function PlainTextCard({ text, wordCount, headings }: PlainTextCardProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { device } = useServices();
  const { showSnackbar } = useStoreActions('snackbarStore');

  function copyText(): void {
    device.copyText(text).then(
      () => showSnackbar('Text copied'),
      () => showSnackbar('Couldn’t copy. Select the text and copy it instead.'),
    );
  }

  return (
    <Card isFlush>
      <View style={[styles.header, { borderColor: colors.outlineVariant }]}>
        <AppText variant="title" headingLevel={2} style={styles.title}>
          Plain text
        </AppText>
        <AppText variant="caption" tone="neutral">
          {formatCount(wordCount, 'word')}
        </AppText>
        <IconButton
          icon="content-copy"
          label="Copy text"
          size={20}
          disabled={!text}
          onPress={copyText}
        />
      </View>
      {text ? (
        <AppText selectable variant="monospace" style={styles.text}>
          {text
            .split('\n')
            .map((line, index) =>
              headings.includes(line) ? (
                <AppText key={index} variant="monospace" tone="primary">{`${line}\n`}</AppText>
              ) : (
                `${line}\n`
              ),
            )}
        </AppText>
      ) : (
        <AppText tone="neutral" style={styles.text}>
          There’s nothing to read yet. Add your details in the editor.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  text: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
