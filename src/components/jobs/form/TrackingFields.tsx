import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ActionMenu, Chip, ChipGroup } from '@/components/common';
import { getResumeTitle } from '@/domain/library/resumeList';
import type { JobFormValues } from '@/domain/tracking/jobFormSchema';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import { JOB_STAGES } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { STAGE_APPEARANCES } from '../stageAppearance';

interface TrackingFieldsProps {
  control: Control<JobFormValues>;
  resumes: readonly Resume[];
}

/** The stage and the linked resume of a new job. */
export function TrackingFields({ control, resumes }: TrackingFieldsProps): ReactElement {
  const { value: stage, onChange: setStage } = useController({ control, name: 'stage' }).field;
  const { value: resumeId, onChange: setResumeId } = useController({
    control,
    name: 'resumeId',
  }).field;
  const resumeOptions = [
    ...resumes.map((resume) => ({ id: resume.id, label: getResumeTitle(resume) })),
    { id: null, label: 'None' },
  ];
  const resumeLabel = resumeOptions.find((option) => option.id === resumeId)?.label ?? 'None';

  return (
    <ChipGroup>
      <ActionMenu
        title="Stage"
        actions={JOB_STAGES.map((option) => ({
          label: STAGE_LABELS[option],
          icon: STAGE_APPEARANCES[option].icon,
          isSelected: option === stage,
          onPress: () => setStage(option),
        }))}
        renderAnchor={(openMenu) => (
          <Chip
            {...STAGE_APPEARANCES[stage]}
            label={`Stage: ${STAGE_LABELS[stage]}`}
            trailingIcon="menu-down"
            onPress={openMenu}
          />
        )}
      />
      {resumes.length > 0 && (
        <ActionMenu
          title="Linked resume"
          actions={resumeOptions.map(({ id, label }) => ({
            label,
            isSelected: id === resumeId,
            onPress: () => setResumeId(id),
          }))}
          renderAnchor={(openMenu) => (
            <Chip
              icon="file-document-outline"
              label={`Resume: ${resumeLabel}`}
              trailingIcon="menu-down"
              onPress={openMenu}
            />
          )}
        />
      )}
    </ChipGroup>
  );
}
