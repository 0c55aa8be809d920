import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { getVisibleSections } from '@/domain/editing/resumeSections';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { renderResumeText } from '@/domain/rendering/renderResumeText';

import { countResumeWords } from './countResumeWords';
import { countWords } from './countWords';

test('equals the word count of the plain-text export', () => {
  expect(countResumeWords(ONE_PAGE_RESUME, getVisibleSections(ONE_PAGE_RESUME))).toBe(
    countWords(renderResumeText(buildResumeLayout(ONE_PAGE_RESUME))),
  );
});
