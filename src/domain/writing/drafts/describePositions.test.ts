import type { Entry } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import { describePositions, type Positions } from './describePositions';

type Row = [title: string, startDate: string, endDate: string];

function describeRows(rows: Row[], targetRole = ''): Positions {
  const entries: Entry[] = rows.map(([title, startDate, endDate]) =>
    buildEntry({ title, startDate, endDate }),
  );
  const resume = buildResume({ sections: [buildSection('experience', entries)] });
  return describePositions(resume, targetRole, new Date(2027, 0, 11));
}

test.each([
  ['Teacher', 'Teaching Assistant', 3],
  ['Software Engineer', 'Civil Engineer', 3],
  ['Data Analyst', 'Data Entry Clerk', 3],
  ['Marketing Manager', 'Marketing Intern', 3],
  ['Software Engineer', 'Frontend Developer', 7],
  ['Data Analyst', 'Reporting Analyst', 7],
  ['IT Support Specialist', 'Help Desk Technician', 7],
  ['Charge Nurse', 'Staff Nurse', 7],
  ['Charge Nurse', 'ICU Nurse', 7],
])('a %s who was a %s has %d years', (title, earlierTitle, expected) => {
  const { position } = describeRows([
    [title, '2024-01', 'present'],
    [earlierTitle, '2020-01', '2023-12'],
  ]);
  expect(position?.yearCount).toBe(expected);
});

test('does not count a start year without a month from January', () => {
  expect(describeRows([['Chef', '2023', 'present']]).position?.yearCount).toBe(3);
});

test('keeps an established position ahead of an earlier one in the field of the job', () => {
  const rows: Row[] = [
    ['IT Manager', '2021-01', 'present'],
    ['Help Desk Technician', '2018-01', '2020-12'],
  ];
  expect(describeRows(rows, 'Help Desk Analyst')).toMatchObject({
    position: { title: 'IT Manager' },
    earlierPosition: { title: 'Help Desk Technician' },
  });
});

test('prefers a position in the field of the job to a short later one', () => {
  const rows: Row[] = [
    ['Barista', '2026-09', 'present'],
    ['Staff Nurse', '2018-01', '2026-06'],
  ];
  expect(describeRows(rows, 'Registered Nurse').position?.title).toBe('Staff Nurse');
});

test('prefers paid work to current volunteer work', () => {
  const rows: Row[] = [
    ['Volunteer Treasurer', '2023-01', 'present'],
    ['Teacher', '2012-09', '2026-07'],
  ];
  expect(describeRows(rows).position?.title).toBe('Teacher');
});
