import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { renderResumeText } from '@/domain/rendering/renderResumeText';

import { collectResumeFacts } from './collectResumeFacts';
import { countWords } from './countWords';

test('equals the word count of the plain-text export', () => {
  expect(collectResumeFacts(ONE_PAGE_RESUME).wordCount).toBe(
    countWords(renderResumeText(buildResumeLayout(ONE_PAGE_RESUME))),
  );
});
