import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { PagePreview } from '../usePagePreview';
import { StyleActions } from './StyleActions';
import { StyleControls } from './StyleControls';

interface StylePanelProps {
  resumeId: string;
  preview: PagePreview;
  edge: 'right' | 'bottom';
  onClose: () => void;
}

/** The style controls of a wide screen, docked so that they never cover the page. */
export function StylePanel({ resumeId, preview, edge, onClose }: StylePanelProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View
      role="group"
      aria-label="Style"
      style={[
        styles[edge],
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={styles.titleRow}>
        <AppText variant="titleLarge" headingLevel={2} style={styles.title}>
          Style
        </AppText>
        <StyleActions resumeId={resumeId} />
        <IconButton icon="close" label="Close style" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <StyleControls resumeId={resumeId} preview={preview} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  right: { width: 400, borderLeftWidth: 1, borderTopWidth: 1 },
  bottom: { maxHeight: '55%', borderTopWidth: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
