import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { moveBullet } from '@/domain/editing/bulletEdits';
import { formatNumberShare } from '@/domain/editing/cardStatus';
import { findEntry, type EntryLocation } from '@/domain/editing/resumeLookup';
import { WORK_SECTION_TYPES } from '@/domain/scoring/collectResumeFacts';
import type { DetailSectionType } from '@/types/resume.types';

import { useEditor, useResumeValue } from '../scope/useEditor';
import { SortableList } from '../sorting/SortableList';
import { BulletRow } from './BulletRow';
import { useBulletActions } from './useBulletActions';

interface BulletListProps extends EntryLocation {
  sectionType: DetailSectionType;
}

export function BulletList({ sectionType, ...location }: BulletListProps): ReactElement {
  const { editResume } = useEditor();
  const { addBullet } = useBulletActions();
  const bulletIds = useResumeValue(
    (resume) => findEntry(resume, location)?.bullets.map(({ id }) => id) ?? [],
  );

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label">Bullets</AppText>
        {WORK_SECTION_TYPES.includes(sectionType) && <NumberShare {...location} />}
      </View>
      <SortableList
        ids={bulletIds}
        gap={SPACING.sm}
        renderItem={(bulletId, index) => (
          <BulletRow sectionType={sectionType} {...location} bulletId={bulletId} index={index} />
        )}
        onMove={(bulletId, targetId) =>
          editResume((draft) => moveBullet(draft, { ...location, bulletId }, targetId))
        }
      />
      <Button
        label="Add bullet"
        variant="text"
        icon="plus"
        style={styles.addButton}
        onPress={() => addBullet(location)}
      />
    </View>
  );
}

function NumberShare(location: EntryLocation): ReactElement {
  const share = useResumeValue((resume) => {
    const entry = findEntry(resume, location);
    return entry ? formatNumberShare(entry) : '';
  });
  return (
    <AppText variant="caption" tone="neutral">
      {share}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  addButton: { alignSelf: 'flex-start' },
});
