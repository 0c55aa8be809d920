import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { IMPORT_FAILURES, type ImportFailure } from '@/domain/parsing/ImportError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useResumeImport } from './useResumeImport';

const INVITATION = [
  'Start from your resume',
  'PDF, Word, text or JSON, up to 10 MB. It’s read on this device, and you check it before anything is saved.',
] as const;

export interface FileCardProps {
  failure: ImportFailure | null;
  fileName: string;
}

export function FileCard({ failure, fileName }: FileCardProps): ReactElement {
  const { pickAndImportResume } = useResumeImport();
  const { tones } = useVitaeTheme();
  const tone = failure ? 'red' : 'primary';
  const [title, message] = failure ? IMPORT_FAILURES[failure] : INVITATION;
  useAnnouncement(failure ? `${title}. ${message}` : undefined);
  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: tones[tone].container }]}>
        <Icon name={failure ? 'file-alert-outline' : 'tray-arrow-down'} size={32} tone={tone} />
      </View>
      <View key={failure} role={failure ? 'alert' : undefined} style={styles.texts}>
        <AppText variant="titleLarge" headingLevel={2} style={styles.text}>
          {title}
        </AppText>
        {failure && (
          <AppText variant="caption" tone="neutral" numberOfLines={2} style={styles.text}>
            {fileName}
          </AppText>
        )}
        <AppText tone="neutral" style={styles.text}>
          {message}
        </AppText>
      </View>
      <Button
        label={failure ? 'Choose another file' : 'Choose a file'}
        icon="folder-open-outline"
        onPress={pickAndImportResume}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  texts: { width: '100%', maxWidth: 400, gap: SPACING.xs },
  text: { textAlign: 'center' },
});
