import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, Chip, ChipGroup } from '@/components/common';
import { getResumeTitle, sortResumes } from '@/domain/library/resumeList';
import type { BoardFilter } from '@/domain/tracking/buildBoard';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectResumes } from '@/store/recordSelectors';

const ALL_RESUMES = { id: null, label: 'All resumes' };
const STATUS_OPTIONS = [
  { status: 'due', label: 'Due' },
  { status: 'noReply', label: 'No reply' },
] as const;

interface FilterBarProps {
  filter: BoardFilter;
  onChange: (changes: Partial<BoardFilter>) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { screenMargin } = useLayout();
  const resumes = sortResumes(useFocusedRecords(selectResumes), 'title');
  const resumeOptions = [
    ALL_RESUMES,
    ...resumes.map((resume) => ({ id: resume.id, label: getResumeTitle(resume) })),
  ];
  const resumeLabel =
    resumeOptions.find(({ id }) => id === filter.resumeId)?.label ?? 'Deleted resume';

  return (
    <View style={[styles.bar, { paddingHorizontal: screenMargin }]}>
      <ChipGroup>
        <ActionMenu
          title="Linked resume"
          actions={resumeOptions.map(({ id, label }) => ({
            label,
            isSelected: id === filter.resumeId,
            onPress: () => onChange({ resumeId: id }),
          }))}
          renderAnchor={(openMenu) => (
            <Chip
              label={resumeLabel}
              tone={filter.resumeId ? 'primary' : undefined}
              trailingIcon="menu-down"
              onPress={openMenu}
            />
          )}
        />
        {STATUS_OPTIONS.map(({ status, label }) => (
          <Chip
            key={status}
            label={label}
            isSelected={filter.status === status}
            onPress={() => onChange({ status: filter.status === status ? 'any' : status })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 2 },
});
