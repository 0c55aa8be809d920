import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewPane } from '@/components/preview/PreviewPane';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useEditor, useViewValue } from './scope/useEditor';

/** The live page beside the form. It is not rendered while another screen covers the editor. */
export function EditorPreview(): ReactElement {
  const { colors } = useVitaeTheme();
  const { resumeId } = useEditor();
  const isFocused = useIsFocused();
  const activeBulletId = useViewValue(({ activeBullet }) => activeBullet?.bulletId);
  return (
    <View
      style={[
        styles.pane,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
      ]}
    >
      {isFocused && <PreviewPane resumeId={resumeId} highlightedBulletId={activeBulletId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderLeftWidth: 1 },
});
