import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import { describeEducation } from './describeEducation';

test.each([
  ['Bachelor of Arts, Business Administration', 'a Bachelor of Arts in Business Administration'],
  ['Bachelor of Arts: Major in English, Minor in Rhetoric', 'a Bachelor of Arts in English'],
  ['BSc (Hons) Mathematics, 2:1', 'a BSc (Hons) in Mathematics'],
  ['MASTER OF ARTS, Major in History', 'a Master of Arts in History'],
  ['Bachelor of Science in Nursing, GPA 3.7', 'a Bachelor of Science in Nursing'],
  ['MBA', 'an MBA'],
])('describes "%s" as "%s"', (title, expected) => {
  const resume = buildResume({ sections: [buildSection('education', [buildEntry({ title })])] });
  expect(describeEducation(resume, new Date(2027, 0, 11))?.qualification).toBe(expected);
});
