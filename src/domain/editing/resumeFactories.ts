import type { DomainContext } from '@/types/common.types';
import type { Entry, Resume, ResumeContent, Section, SectionType } from '@/types/resume.types';

export interface NewResumeOptions extends Pick<Resume, 'title' | 'templateId' | 'style'> {
  content: ResumeContent;
}

export function createEntry(id: string): Entry {
  return {
    id,
    title: '',
    org: '',
    location: '',
    startDate: null,
    endDate: null,
    bullets: [],
    extra: {},
  };
}

export function createSection(id: string, type: SectionType): Section {
  return { id, type, collapsed: false, entries: [] };
}

/** Content with empty contact details and one empty, collapsed section for each of `sectionTypes`. */
export function createBlankContent(
  sectionTypes: readonly SectionType[],
  createId: () => string,
): ResumeContent {
  const sections = sectionTypes.map((type) => ({
    ...createSection(createId(), type),
    collapsed: true,
  }));
  return {
    contact: { name: '', email: '', phone: '', location: '', links: [] },
    summary: '',
    sections,
    sectionOrder: sections.map((section) => section.id),
  };
}

export function createResume(
  { content, ...settings }: NewResumeOptions,
  context: DomainContext,
): Resume {
  const timestamp = context.getNow().toISOString();
  return {
    ...content,
    ...settings,
    id: context.createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    rev: 1,
    deleted: false,
  };
}

/** A new record with the content of `source`. Section, entry and bullet ids are kept. */
export function createResumeCopy(source: Resume, title: string, context: DomainContext): Resume {
  return {
    ...createResume(
      { content: source, title, templateId: source.templateId, style: source.style },
      context,
    ),
    parentId: source.id,
  };
}
