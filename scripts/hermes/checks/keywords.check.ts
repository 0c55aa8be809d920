import { matchJob } from '@/domain/keywords/matchJob';
import { buildResume, buildSkillSection } from '@test/fixtures/builders';

import { assertEqual } from '../assertEqual';

export function run(): void {
  const resume = buildResume({ sections: [buildSkillSection(['k8s', 'C++', 'Sautéing'])] });
  const description = 'Kubernetes, C++, C# and sauteing are required.';
  const { matched, missing } = matchJob(resume, { description });
  assertEqual('matched', matched.map(({ term }) => term).sort(), ['C++', 'Kubernetes', 'Sauteing']);
  assertEqual(
    'missing',
    missing.map(({ term }) => term),
    ['C#'],
  );
}
