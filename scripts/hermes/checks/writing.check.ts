import { createBulletRequest } from '@/domain/writing/ai/createAiRequest';
import { writeDraftText } from '@/domain/writing/drafts/writeDraftText';
import { rewriteWeakPhrases } from '@/domain/writing/rewriteWeakPhrases';
import { WRITING_PAIRS } from '@test/fixtures/writingPairs';

import { assertEqual } from '../assertEqual';

export function run(): void {
  const { resume, job } = WRITING_PAIRS.nurse;
  assertEqual(
    'The rewritten bullet',
    rewriteWeakPhrases('Responsible for training new staff', { isCurrentRole: false }),
    'Trained new staff',
  );
  assertEqual(
    'The first sentence of the summary',
    writeDraftText('summary', { resume, job, today: new Date(2027, 0, 11) }, [])?.split('.')[0],
    'Registered Nurse with eight years of experience',
  );
  assertEqual(
    'The redacted bullet',
    createBulletRequest(`Wrote to ${resume.contact.email}`, resume, false)
      .messages[1]?.content.split('\n')
      .pop(),
    'Wrote to [PRIVATE_1]',
  );
}
