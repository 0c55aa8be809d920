import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, ListRow } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { DOCUMENT_KINDS, SOURCE_LABELS } from '@/data/writing/documentKinds';
import { formatCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';
import { listActiveRecords } from '@/domain/records/recordSets';
import { useFocusedRecords } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import { sortNewestFirst } from '@/utils/sortNewestFirst';

import { openJobDocument } from '../jobRoutes';
import { useToday } from '../useToday';
import { DOCUMENT_ICONS } from './documentIcons';

export function SavedDocumentsCard({ jobId }: { jobId: string }): ReactElement | null {
  const today = useToday();
  const { deleteWithUndo } = useStoreActions('jobTrackerStore');
  const allDocuments = useFocusedRecords(({ records }) => listActiveRecords(records.documents));
  const documents = sortNewestFirst(
    allDocuments.filter((document) => document.jobId === jobId),
    (document) => document.createdAt,
  );
  if (documents.length === 0) return null;

  return (
    <Card title="Saved documents" isFlush>
      {documents.map((document) => {
        const { label } = DOCUMENT_KINDS[document.kind];
        const date = formatCalendarDate(toCalendarDate(document.createdAt), today);
        return (
          <View key={document.id} style={styles.row}>
            <ListRow
              icon={DOCUMENT_ICONS[document.kind]}
              title={label}
              description={`${date} · ${SOURCE_LABELS[document.source]}`}
              trailing={null}
              onPress={() => openJobDocument(jobId, document.kind, document.id)}
              style={styles.document}
            />
            <IconButton
              icon="trash-can-outline"
              size={20}
              label={`Delete ${label} of ${date}`}
              onPress={() => deleteWithUndo({ documents: [document] }, `${label} deleted`)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  document: { flex: 1 },
});
