import { DETAIL_SECTION_TYPES, type Section } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { convertToJsonResume } from './convertToJsonResume';

function convertSection(section: Section) {
  return convertToJsonResume(buildResume({ sections: [section] }));
}

test('maps the contact details to basics', () => {
  const { contact } = buildResume();
  const resume = buildResume({
    headline: 'Data Analyst',
    contact: { ...contact, links: ['example.com/priya', 'https://example.org/p'] },
  });
  expect(convertToJsonResume(resume).basics).toEqual({
    name: 'Priya Raman',
    label: 'Data Analyst',
    email: 'priya.raman@example.com',
    phone: '(614) 555-0142',
    url: 'https://example.com/priya',
    location: { city: 'Columbus', region: 'OH' },
    profiles: [{ url: 'https://example.org/p' }],
  });
});

test('writes a link that is not a web address as a username', () => {
  const contact = { ...buildResume().contact, links: ['NMC PIN 12A3456E', 'example.com/priya'] };
  expect(convertToJsonResume(buildResume({ contact })).basics).toMatchObject({
    url: 'https://example.com/priya',
    profiles: [{ username: 'NMC PIN 12A3456E' }],
  });
});

test('writes a current position without endDate', () => {
  const entry = buildEntry({ endDate: 'present', bullets: ['Cut stockouts 18%'] });
  expect(convertSection(buildSection('experience', [entry])).work).toEqual([
    {
      name: 'Fernhill Markets',
      position: 'Data Analyst',
      startDate: '2022-01',
      highlights: ['Cut stockouts 18%'],
    },
  ]);
});

test('keeps a year without a month', () => {
  const entry = buildEntry({ startDate: '2014', endDate: '2018' });
  expect(convertSection(buildSection('education', [entry])).education).toMatchObject([
    { startDate: '2014', endDate: '2018' },
  ]);
});

test.each(DETAIL_SECTION_TYPES)('keeps the text of an entry in %s', (type) => {
  const entry = buildEntry({
    title: 'Alpha',
    org: 'Bravo',
    location: 'Charlie',
    bullets: ['Delta'],
  });
  const json = JSON.stringify(convertSection(buildSection(type, [entry])));
  expect(
    ['Alpha', 'Bravo', 'Charlie', 'Delta', '2023-03'].filter((text) => !json.includes(text)),
  ).toEqual([]);
});

test('writes a custom section as projects whose type is its heading', () => {
  const section = buildSection('custom', [buildEntry()], { title: 'Talks' });
  expect(convertSection(section).projects).toMatchObject([{ type: 'Talks' }]);
});

test('writes a skill group as one item with keywords', () => {
  const entries = [
    { id: '1', name: 'PostgreSQL', group: 'Databases' },
    { id: '2', name: 'Python', level: 'Expert' },
    { id: '3', name: 'Redis', group: 'Databases' },
  ];
  expect(convertSection({ ...buildSkillSection([]), entries }).skills).toEqual([
    { name: 'Databases', keywords: ['PostgreSQL', 'Redis'] },
    { name: 'Python', level: 'Expert' },
  ]);
});

test('omits a hidden section', () => {
  expect(
    convertSection(buildSection('awards', [buildEntry()], { hidden: true })),
  ).not.toHaveProperty('awards');
});
