import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, LoadingState, Notice } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { PreviewFrame } from './PreviewFrame';
import type { PagePreview } from './usePagePreview';

/** The pages of `preview`, or its blank, loading or failed state. Fills its parent. */
export function PageView({ preview }: { preview: PagePreview }): ReactElement {
  const { colors } = useVitaeTheme();
  const { frameKey, frameProps, hasFailed, isBlank, pageCount, reloadFrame } = preview;
  const backdrop = { backgroundColor: colors.surfaceVariant };

  return (
    <View style={[styles.container, backdrop]}>
      <PreviewFrame key={frameKey} {...frameProps} />
      {isBlank && (
        <View style={[StyleSheet.absoluteFill, styles.blankHint]}>
          <Notice style={styles.blankNotice}>
            What you add in the editor appears on this page.
          </Notice>
        </View>
      )}
      {(hasFailed || pageCount === null) && (
        <View style={[StyleSheet.absoluteFill, backdrop]}>
          {hasFailed ? (
            <EmptyState
              icon="file-alert-outline"
              title="The preview didn’t load"
              message="The page or its font couldn’t be read. Your resume hasn’t changed."
            >
              <Button label="Try again" onPress={reloadFrame} />
            </EmptyState>
          ) : (
            <LoadingState message="Laying out your page…" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 0 },
  blankHint: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'none',
  },
  blankNotice: { width: '100%', maxWidth: 260 },
});
