import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import { buildResumeWithBullets, scoreResume } from '@test/fixtures/scoringFixtures';

import { assertEqual } from '../assertEqual';

export function run(): void {
  const resume = buildResumeWithBullets(['Responsible for training 12 analysts']);
  const report = scoreResume(resume, { job: { description: 'Requirements\n- SQL\n- Kubernetes' } });
  assertEqual('total', report.total, 81);
  assertEqual('missing keywords', report.missing, ['Kubernetes']);
  assertEqual(
    'rewritten bullet',
    report.fixes.find(({ automaticEdit }) => automaticEdit)?.locations[0]?.replacement,
    'Trained 12 analysts',
  );
  assertEqual('number in a product name', containsResultNumber('Deployed Windows 11'), false);
}
