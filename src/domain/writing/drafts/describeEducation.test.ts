import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import { describeEducation } from './describeEducation';

test.each([
  ['Bachelor of Arts, Business Administration', 'a Bachelor of Arts in Business Administration'],
  ['Bachelor of Arts: Major in English, Minor in Rhetoric', 'a Bachelor of Arts in English'],
  ['BSc (Hons) Mathematics, 2:1', 'a BSc (Hons) in Mathematics'],
  ['MASTER OF ARTS, Major in History', 'a Master of Arts in History'],
  ['Bachelor of Science in Nursing, GPA 3.7', 'a Bachelor of Science in Nursing'],
  ['B.Sc. (Honours), Biochemistry', 'a B.Sc. (Honours) in Biochemistry'],
  ['MSc Finance (Distinction)', 'an MSc in Finance'],
  ['MBA', 'an MBA'],
  ['MA TESOL', 'an MA in TESOL'],
])('describes "%s" as "%s"', (title, expected) => {
  const resume = buildResume({ sections: [buildSection('education', [buildEntry({ title })])] });
  expect(describeEducation(resume, new Date(2027, 0, 11))?.qualification).toBe(expected);
});

test.each([
  ['BA History (not completed)', []],
  ['Some college, Hospitality', []],
  ['BA History', ['Withdrew after the second year']],
])('does not describe the unfinished course "%s" with the bullets %j', (title, bullets) => {
  const resume = buildResume({
    sections: [buildSection('education', [buildEntry({ title, bullets })])],
  });
  expect(describeEducation(resume, new Date(2027, 0, 11))).toBeUndefined();
});
