import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, LoadingState } from '@/components/common';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { PreviewFrame } from './PreviewFrame';
import type { PagePreview } from './usePagePreview';

/** The pages of `preview`, or its loading or failed state. Fills its parent. */
export function PageView({ preview }: { preview: PagePreview }): ReactElement {
  const { colors } = useVitaeTheme();
  const { frameKey, frameProps, hasFailed, pageCount, reloadFrame } = preview;
  const backdrop = { backgroundColor: colors.surfaceVariant };

  return (
    <View style={[styles.container, backdrop]}>
      <PreviewFrame key={frameKey} {...frameProps} />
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
});
