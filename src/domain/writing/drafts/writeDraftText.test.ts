import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { matchJob } from '@/domain/keywords/matchJob';
import { buildEntry, buildJob, buildResume, buildSection } from '@test/fixtures/builders';
import { WRITING_PAIRS, type WritingPair } from '@test/fixtures/writingPairs';

import { formatResumeForAi } from '../ai/createAiRequest';
import { findUnsupportedNumbers } from '../textRanges';
import { writeDraftText, type DraftKind } from './writeDraftText';

const today = new Date(2027, 0, 11);

function writeDrafts(kind: DraftKind, pair: WritingPair, count: number): string[] {
  const texts: string[] = [];
  while (texts.length < count) texts.push(writeDraftText(kind, { ...pair, today }, texts) ?? '');
  return texts;
}

const writeLetter = (pair: WritingPair) => writeDrafts('coverLetter', pair, 1).join();
const writeSummary = (pair: WritingPair) => writeDrafts('summary', pair, 1).join();

describe.each(Object.entries(WRITING_PAIRS))('the drafts for %s', (_name, pair) => {
  const drafts = [...writeDrafts('coverLetter', pair, 6), ...writeDrafts('summary', pair, 2)];
  const text = drafts.join('\n');

  test('all differ', () => {
    expect(new Set(drafts.filter(Boolean)).size).toBe(8);
  });

  test('have no empty slot or doubled punctuation', () => {
    expect(text).not.toMatch(
      /undefined|null|[[\]{}]| {2}| [.,]|\.\.|,[.,]|\b(?:at|as|an?|the|include|with|and)[.,]/,
    );
  });

  test('name no skill that the resume lacks', () => {
    expect(
      findKeywordRanges(
        text.split(pair.job.role || '\n').join(' '),
        matchJob(pair.resume, pair.job).missing,
      ),
    ).toEqual([]);
  });

  test('state no number that the resume lacks, besides the years of experience', () => {
    expect(
      findUnsupportedNumbers(text.replace(/\w+ years of/g, ''), formatResumeForAi(pair.resume)),
    ).toEqual([]);
  });
});

function writeLetterFromBullets(bullets: string[]): string {
  const resume = buildResume({ sections: [buildSection('experience', [buildEntry({ bullets })])] });
  return writeLetter({ resume, job: buildJob() });
}

test('writes bullets that are whole sentences as prose', () => {
  expect(writeLetterFromBullets(['Led a team of 5', 'Cut costs by 8%'])).toContain(
    'At Fernhill Markets, I led a team of 5 and cut costs by 8%.',
  );
});

test('lists bullets that lack an article or a verb in the words of the resume', () => {
  expect(writeLetterFromBullets(['Led team of 5', '132% of quota in FY25'])).toContain(
    'Highlights of my work at Fernhill Markets:\n• Led team of 5\n• 132% of quota in FY25',
  );
});

test.each(['Laid off with 40 colleagues', 'Reported to 2 directors'])(
  'does not cite "%s"',
  (bullet) => {
    expect(writeLetterFromBullets([bullet])).not.toMatch(/\d/);
  },
);

test.each([
  { title: 'Admitted to the New York Bar', startDate: null },
  { title: 'ACCA (9 of 13 exams passed)', startDate: null },
  { title: 'Certified ScrumMaster', startDate: '2021-03' },
])('does not list the certification %j as a credential', (fields) => {
  const resume = buildResume({ sections: [buildSection('certifications', [buildEntry(fields)])] });
  expect(writeLetter({ resume, job: buildJob() })).not.toContain('credentials');
});

test('cites the strongest evidence for the job first', () => {
  expect(writeLetter(WRITING_PAIRS.careerChanger).split('\n\n')[2]).toMatch(
    /^In the Bus punctuality analysis project, I analysed 2 million/,
  );
});

test('introduces a student by the course and not by a side job', () => {
  expect(writeLetter(WRITING_PAIRS.student)).toContain(
    'I am studying for a BSc in Computer Science at the University of Leeds.',
  );
});

test('counts only the years in related positions', () => {
  const positions = [
    buildEntry({ title: 'Data Analyst', startDate: '2024-01', endDate: 'present' }),
    buildEntry({ title: 'Teacher', startDate: '2010-01', endDate: '2023-12' }),
  ];
  const resume = buildResume({ sections: [buildSection('experience', positions)] });
  expect(writeSummary({ resume, job: buildJob() })).toBe(
    'Data Analyst with three years of experience.',
  );
});

test('does not present a career break as a position', () => {
  const positions = [
    buildEntry({ title: 'Career break', org: '', startDate: '2025-01', endDate: 'present' }),
    buildEntry({
      title: 'Illustrator',
      org: 'Self-employed',
      startDate: '2024-01',
      endDate: '2024-12',
    }),
  ];
  const resume = buildResume({ sections: [buildSection('experience', positions)] });
  expect(writeLetter({ resume, job: buildJob() })).toContain('I have worked as an Illustrator.');
});

test('does not claim a certification that is in progress', () => {
  expect(writeLetter(WRITING_PAIRS.nurse)).not.toContain('CCRN');
});

test('does not claim a skill marked as beginner', () => {
  expect(writeLetter(WRITING_PAIRS.student)).not.toMatch(/Java\b/);
});

test('does not claim the skill of another team', () => {
  const entry = buildEntry({ bullets: ['Briefed the Salesforce team on new orders'] });
  const resume = buildResume({ sections: [buildSection('experience', [entry])] });
  expect(
    writeSummary({
      resume,
      job: buildJob({ description: 'Experience with Salesforce is required.' }),
    }),
  ).not.toContain('Skills include');
});

test('does not cite a hidden entry', () => {
  const entry = buildEntry({ hidden: true, bullets: ['Cut costs 40%'] });
  expect(
    writeLetter({
      resume: buildResume({ sections: [buildSection('experience', [entry])] }),
      job: buildJob(),
    }),
  ).not.toContain('40%');
});

test('writes no summary for a blank resume', () => {
  expect(writeDraftText('summary', { resume: buildResume(), today }, [])).toBeUndefined();
});

test('keeps the first person and weak phrases out of a summary', () => {
  const entry = buildEntry({
    bullets: ['Cut costs 40% for my team', 'Worked on a ward of 30 beds'],
  });
  const resume = buildResume({ sections: [buildSection('experience', [entry])] });
  expect(writeSummary({ resume, job: buildJob() })).not.toMatch(/40%|30 beds/);
});

test('does not name the introduced position twice', () => {
  const entry = buildEntry({ title: 'Foreman', endDate: 'present', bullets: ['Lead a crew of 3'] });
  const resume = buildResume({ sections: [buildSection('experience', [entry])] });
  expect(writeSummary({ resume, job: buildJob() })).toContain('. Leads a crew of 3.');
});

test('names the role of current work outside the introduced position', () => {
  const positions = [
    buildEntry({ title: 'Teacher', startDate: '2012-09', endDate: '2026-07', bullets: [] }),
    buildEntry({
      title: 'Volunteer Treasurer',
      endDate: 'present',
      bullets: ['Prepare the annual accounts'],
    }),
  ];
  const resume = buildResume({ sections: [buildSection('experience', positions)] });
  expect(writeSummary({ resume, job: buildJob() })).toContain(
    'As a Volunteer Treasurer, prepares the annual accounts.',
  );
});
