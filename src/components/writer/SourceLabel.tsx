import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { SOURCE_LABELS } from '@/data/writing/documentKinds';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { DocumentSource } from '@/types/document.types';

export function SourceLabel({ source }: { source: DocumentSource }): ReactElement {
  const { text, container } = useVitaeTheme().tones[source === 'ai' ? 'primary' : 'neutral'];
  return (
    <View style={[styles.label, { backgroundColor: container }]}>
      <Icon
        name={source === 'ai' ? 'creation-outline' : 'cloud-off-outline'}
        size={16}
        color={text}
      />
      <AppText variant="chip" style={[styles.text, { color: text }]}>
        {SOURCE_LABELS[source]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: 32,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.control,
  },
  text: { flexShrink: 1 },
});
