import isEqual from 'fast-deep-equal';

import { createResumeCopy } from '@/domain/editing/resumeFactories';
import type { DomainContext } from '@/types/common.types';
import type { Resume } from '@/types/resume.types';

function getUserContent({ updatedAt, rev, lastScore, sections, ...content }: Resume): unknown {
  // JSON drops the keys whose value is `undefined`, as storage does.
  return JSON.parse(
    JSON.stringify({ ...content, sections: sections.map(({ collapsed, ...section }) => section) }),
  );
}

/** Compares two versions of a resume, ignoring the revision, `lastScore` and `collapsed`. */
export function hasSameContent(left: Resume, right: Resume): boolean {
  return isEqual(getUserContent(left), getUserContent(right));
}

/** Keeps the version that lost a conflict as a resume of its own. */
export function createConflictCopy(resume: Resume, context: DomainContext): Resume {
  return createResumeCopy(resume, `${resume.title} (conflict copy)`, context);
}

/** True when `resume` is `copy`, created at another time. */
export function isSameConflictCopy(resume: Resume, copy: Resume): boolean {
  const { id, createdAt, parentId } = resume;
  return parentId === copy.parentId && hasSameContent(resume, { ...copy, id, createdAt });
}
