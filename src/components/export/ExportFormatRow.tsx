import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, ListRow } from '@/components/common';
import { RADII } from '@/constants/designTokens';
import { useServices, useStoreValue } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { ExportFormat } from '@/services/documentWriters/exportDocument';

import { EXPORT_FORMAT_OPTIONS, PRINT_DIALOG_DESCRIPTION } from './exportFormatOptions';

export function ExportFormatRow({
  format,
  onPress,
}: {
  format: ExportFormat;
  onPress: () => void;
}): ReactElement {
  const { colors, tones } = useVitaeTheme();
  const { usesPrintDialog } = useServices().print;
  const status = useStoreValue('resumeExportStore', (state) => state.status);
  const { title, description, icon, tone } = EXPORT_FORMAT_OPTIONS[format];
  const isRunning = status.state === 'running' && status.format === format;
  const idleDescription =
    format === 'pdf' && usesPrintDialog ? PRINT_DIALOG_DESCRIPTION : description;

  return (
    <ListRow
      title={title}
      description={isRunning ? 'Preparing your file…' : idleDescription}
      aria-busy={isRunning}
      disabled={status.state === 'running' && !isRunning}
      onPress={onPress}
      leading={
        <View style={[styles.iconTile, { backgroundColor: tones[tone].container }]}>
          <Icon name={icon} size={22} color={tones[tone].text} />
        </View>
      }
      trailing={isRunning ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
