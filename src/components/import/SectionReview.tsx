import { Fragment, type ReactElement, memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge, Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { getSectionTitle, isSkillSection } from '@/domain/editing/resumeSections';
import type { Entry, Section } from '@/types/resume.types';

import { EntryReview } from './EntryReview';
import { SkillsReview } from './SkillsReview';

const CHECKED_FIELDS = ['title', 'org', 'endDate'] as const;

export interface SectionReviewProps {
  section: Section;
  doubtfulPaths: readonly string[];
  /** When false, only the entries with a doubtful field are shown. */
  showsAllEntries: boolean;
}

export const SectionReview = memo(function SectionReview({
  section,
  doubtfulPaths,
  showsAllEntries,
}: SectionReviewProps): ReactElement | null {
  const title = getSectionTitle(section);
  if (isSkillSection(section)) {
    return showsAllEntries ? (
      <Card title={title}>
        <SkillsReview section={section} />
      </Card>
    ) : null;
  }

  const listDoubtfulFields = ({ id }: Entry): (typeof CHECKED_FIELDS)[number][] =>
    CHECKED_FIELDS.filter((field) =>
      doubtfulPaths.includes(
        formatFieldPath({ kind: 'entry', sectionId: section.id, entryId: id, field }),
      ),
    );
  const doubtfulEntries = section.entries.filter((entry) => listDoubtfulFields(entry).length > 0);
  const entries = showsAllEntries ? section.entries : doubtfulEntries;
  if (entries.length === 0) return null;
  return (
    <Card
      title={title}
      accessory={
        doubtfulEntries.length > 0 && (
          <Badge label={`${doubtfulEntries.length} to check`} tone="orange" />
        )
      }
      style={styles.card}
    >
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <EntryReview
            sectionId={section.id}
            type={section.type}
            entry={entry}
            entryIndex={section.entries.indexOf(entry)}
            doubtfulFields={listDoubtfulFields(entry)}
          />
        </Fragment>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: SPACING.xs } });
