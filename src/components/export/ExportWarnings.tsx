import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { hasDateError } from '@/domain/editing/dateEdits';
import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import type { Resume } from '@/types/resume.types';

/** What the user should correct before sending the file. A cover letter has only the header. */
export function ExportWarnings({
  resume,
  isCoverLetter,
}: {
  resume: Resume;
  isCoverLetter: boolean;
}): ReactElement {
  const misdatedEntry = getVisibleSections(resume)
    .filter(isDetailSection)
    .flatMap((section) => section.entries)
    .find(hasDateError);
  return (
    <>
      {!resume.contact.name.trim() && (
        <Notice tone="orange">
          Your name is missing. Add it under Contact before you send this.
        </Notice>
      )}
      {misdatedEntry && !isCoverLetter && (
        <Notice tone="orange">
          {`A date in “${misdatedEntry.title || misdatedEntry.org || 'Untitled entry'}” needs correcting. Check it before you send this.`}
        </Notice>
      )}
    </>
  );
}
