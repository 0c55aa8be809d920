import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Notice, TextPromptDialog } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getSectionStatus } from '@/domain/editing/cardStatus';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { findSection } from '@/domain/editing/resumeLookup';
import { getSectionTitle } from '@/domain/editing/resumeSections';
import { renameSection, setSectionHidden } from '@/domain/editing/sectionEdits';
import { useStoreActions } from '@/hooks/useStores';

import { EntryList } from '../entries/EntryList';
import { FieldAnchor } from '../fields/FieldAnchor';
import { useEditor, useResumeValue } from '../scope/useEditor';
import { SkillEditor } from '../skills/SkillEditor';
import { CardHeader } from './CardHeader';
import { SectionMenu } from './SectionMenu';

export const SectionCard = memo(function SectionCard({
  sectionId,
}: {
  sectionId: string;
}): ReactElement | null {
  const { resumeId, editResume } = useEditor();
  const { setSectionCollapsed } = useStoreActions('editorStore');
  const [isRenaming, setIsRenaming] = useState(false);
  const section = useResumeValue((resume) => {
    const storedSection = findSection(resume, sectionId);
    return (
      storedSection && {
        type: storedSection.type,
        title: getSectionTitle(storedSection),
        isExpanded: !storedSection.collapsed,
        isHidden: Boolean(storedSection.hidden),
      }
    );
  });
  if (!section) return null;

  const { type, title, isExpanded, isHidden } = section;
  const hasSkills = type === 'skills' || type === 'languages';

  function handleRename(newTitle: string): void {
    setIsRenaming(false);
    editResume((draft) => renameSection(draft, sectionId, newTitle));
  }

  const header = (
    <CardHeader
      title={title}
      selectStatus={(resume) => getSectionStatus(resume, sectionId)}
      isExpanded={isExpanded}
      onToggle={() => setSectionCollapsed(resumeId, sectionId, isExpanded)}
      menu={
        isExpanded && (
          <SectionMenu
            sectionId={sectionId}
            title={title}
            isHidden={isHidden}
            onRename={() => setIsRenaming(true)}
          />
        )
      }
    />
  );

  return (
    <Card isFlush style={styles.card}>
      {/* A request for a skills section focuses the input in `SkillEditor` instead. */}
      {hasSkills ? (
        header
      ) : (
        <FieldAnchor path={formatFieldPath({ kind: 'section', sectionId })}>{header}</FieldAnchor>
      )}
      {isExpanded && isHidden && (
        <Notice
          tone="neutral"
          action={{
            label: 'Show',
            onPress: () => editResume((draft) => setSectionHidden(draft, sectionId, false)),
          }}
          style={styles.notice}
        >
          This section isn’t printed or scored.
        </Notice>
      )}
      {isExpanded &&
        (hasSkills ? (
          <SkillEditor sectionId={sectionId} sectionType={type} />
        ) : (
          <EntryList sectionId={sectionId} sectionType={type} />
        ))}
      {isRenaming && (
        <TextPromptDialog
          title="Rename section"
          fieldLabel="Heading"
          initialValue={title}
          onConfirm={handleRename}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // A dragged entry may leave the card.
  card: { overflow: 'visible' },
  notice: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
});
