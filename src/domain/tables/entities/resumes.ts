import { getTemplate } from '@/data/templates';
import { toCalendarDate } from '@/domain/dates/calendarDates';
import { getVisibleSections } from '@/domain/editing/resumeSections';
import { getResumeTitle } from '@/domain/library/resumeList';
import { listActiveRecords } from '@/domain/records/recordSets';
import { calculateAtsTotal } from '@/domain/scoring/calculateAtsTotal';
import { listSkillNames } from '@/domain/scoring/collectResumeFacts';
import type { Resume } from '@/types/resume.types';
import { sortNewestFirst } from '@/utils/sortNewestFirst';

import { defineEntity } from '../defineEntity';

export const RESUME_ENTITY = defineEntity<Resume>({
  title: 'Resumes',
  noun: 'resume',
  defaultLabels: ['Title', 'Template', 'ATS score', 'Last updated'],
  listRows: (records) =>
    sortNewestFirst(listActiveRecords(records.resumes), (resume) => resume.updatedAt),
  fields: [
    { label: 'Title', kind: 'text', getCell: getResumeTitle },
    { label: 'Template', kind: 'text', getCell: (resume) => getTemplate(resume.templateId).name },
    {
      label: 'ATS score',
      kind: 'number',
      getCell: (resume) => calculateAtsTotal(resume, getTemplate(resume.templateId)),
    },
    { label: 'Last updated', kind: 'date', getCell: (resume) => toCalendarDate(resume.updatedAt) },
    { label: 'Date created', kind: 'date', getCell: (resume) => toCalendarDate(resume.createdAt) },
    { label: 'Name', kind: 'text', getCell: (resume) => resume.contact.name },
    { label: 'Headline', kind: 'text', getCell: (resume) => resume.headline },
    { label: 'Email', kind: 'text', getCell: (resume) => resume.contact.email },
    { label: 'Phone', kind: 'text', getCell: (resume) => resume.contact.phone },
    { label: 'Location', kind: 'text', getCell: (resume) => resume.contact.location },
    { label: 'Summary', kind: 'longText', getCell: (resume) => resume.summary },
    {
      label: 'Skills',
      kind: 'longText',
      getCell: (resume) => listSkillNames(getVisibleSections(resume)).join(', '),
    },
  ],
});
