import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, EmptyState, Icon } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { TEMPLATES } from '@/data/templates';

import { EmptyLibraryIllustration } from './EmptyLibraryIllustration';

export function EmptyLibrary({
  onCreate,
  onImport,
}: {
  onCreate: () => void;
  onImport: () => void;
}): ReactElement {
  return (
    <EmptyState
      illustration={<EmptyLibraryIllustration />}
      title="No resumes yet"
      message={`Start from one of ${TEMPLATES.length} templates, or bring the resume you already have.`}
    >
      <Button label="New resume" icon="plus" onPress={onCreate} />
      <Button label="Import resume" icon="tray-arrow-down" variant="tonal" onPress={onImport} />
      <View style={styles.importNote}>
        <AppText variant="caption" tone="neutral" style={styles.fileTypes}>
          PDF, Word or text, up to 10 MB
        </AppText>
        <Button
          label="Paste text instead"
          variant="text"
          isCompact
          onPress={() => router.navigate('/resumes/import')}
        />
      </View>
      <View style={styles.privacyNote}>
        <Icon name="lock-outline" size={16} />
        <AppText variant="caption" tone="neutral" style={styles.privacyText}>
          Works offline. Your resumes stay on this device.
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  importNote: { alignItems: 'center' },
  fileTypes: { textAlign: 'center' },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: -SPACING.lg,
  },
  privacyText: { flexShrink: 1 },
});
