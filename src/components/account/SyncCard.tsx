import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon, Notice } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { formatUpdatedDate } from '@/domain/library/resumeList';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSettings } from '@/hooks/useRecords';
import { useServices, useStoreActions, useStoreValue } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { CLOUD_FAILURE_MESSAGES } from './cloudMessages';
import { SkippedRecordNotices } from './SkippedRecordNotices';
import { SYNC_APPEARANCE } from './syncAppearance';
import { useCloudAction } from './useCloudAction';

export function SyncCard({ email }: { email: string }): ReactElement {
  const { tones } = useVitaeTheme();
  const { getNow } = useServices();
  const { lastSync } = useSettings();
  const { status, failure, syncNow } = useStoreValue('syncStore', (state) => state);
  const { enableSync } = useStoreActions('accountStore');
  const { isBusy, errorMessage, runAction } = useCloudAction();
  const { label, icon, tone } = SYNC_APPEARANCE[status];
  const isStopped = status === 'off' || status === 'otherAccount';
  useAnnouncement(label);

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <View style={[styles.iconTile, { backgroundColor: tones[tone].container }]}>
          <Icon name={icon} size={28} tone={tone} />
        </View>
        <View style={styles.statusText}>
          <AppText variant="titleLarge" headingLevel={2} aria-live="polite">
            {label}
          </AppText>
          <AppText tone="neutral">
            {lastSync && status !== 'otherAccount'
              ? `Last sync: ${formatUpdatedDate(lastSync, getNow())}, ${format(new Date(lastSync), 'HH:mm')}`
              : 'No sync yet'}
          </AppText>
        </View>
      </View>
      {status === 'failed' && failure && (
        <Notice tone="red" detail="Your changes are safe on this device.">
          {CLOUD_FAILURE_MESSAGES[failure]}
        </Notice>
      )}
      {status === 'partial' && <SkippedRecordNotices />}
      {status === 'off' && (
        <AppText tone="neutral">
          Your cloud data was deleted. Turning sync on uploads what’s on this device.
        </AppText>
      )}
      {status === 'otherAccount' && (
        <Notice
          tone="orange"
          detail={`Upload them to ${email}? If they aren’t yours, sign out or delete all data in Settings.`}
        >
          These resumes and jobs were synced with another account
        </Notice>
      )}
      {errorMessage && <Notice tone="red">{errorMessage}</Notice>}
      {isStopped ? (
        <Button
          label={status === 'off' ? 'Turn sync on' : 'Upload and sync'}
          icon="cloud-upload-outline"
          isLoading={isBusy}
          onPress={() => void runAction(enableSync)}
        />
      ) : (
        <Button
          label="Sync now"
          icon="sync"
          variant="tonal"
          isLoading={status === 'syncing'}
          onPress={() => void syncNow()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.panel,
  },
  statusText: { flex: 1 },
});
