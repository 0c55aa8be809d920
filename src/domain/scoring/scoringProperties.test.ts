import {
  buildEntry,
  buildResume,
  buildSection,
  buildSkillSection,
  createTestId,
} from '@test/fixtures/builders';
import {
  buildFillerText,
  buildTemplate,
  SCORING_DATE,
  scoreResume,
} from '@test/fixtures/scoringFixtures';
import fc from 'fast-check';
import { produce } from 'immer';

import { setBulletText } from '@/domain/editing/bulletEdits';
import { findEntry } from '@/domain/editing/resumeLookup';
import { addKeywordToSkills } from '@/domain/keywords/addKeywordToSkills';
import { DETAIL_SECTION_TYPES, type Resume } from '@/types/resume.types';

import { calculateAtsTotal } from './calculateAtsTotal';
import type { FixLocation } from './scoring.types';

const PARAMETERS = { seed: 20270111, numRuns: 120 };
const JOB = {
  description: 'Requirements\n- Python\n- SQL\n- Data quality\n- Kubernetes\n- Project management',
};

const textArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
  {
    weight: 6,
    arbitrary: fc.constantFrom(
      'Responsible for managing data projects',
      'Helped with 12 data audits',
      'Worked on Python tools in order to save time',
      'Managed a team of five',
      'Built data pipelines 🚀',
      'Weekly SQL reports',
    ),
  },
);
const dateArbitrary = fc.constantFrom(null, '2012', '2016-11', '2017', '2020-06', '2023-01');
const entryArbitrary = fc
  .record({
    org: fc.constantFrom('', 'Fernhill Markets'),
    startDate: dateArbitrary,
    endDate: fc.oneof(dateArbitrary, fc.constant('present')),
    bullets: fc.array(textArbitrary, { maxLength: 4 }),
  })
  .map(buildEntry);
const sectionArbitrary = fc
  .tuple(
    fc.oneof(fc.constant('experience' as const), fc.constantFrom(...DETAIL_SECTION_TYPES)),
    fc.array(entryArbitrary, { maxLength: 3 }),
  )
  .map(([type, entries]) => buildSection(type, entries));
const resumeArbitrary = fc
  .record({
    summary: fc.constantFrom(0, 20, 380, 880).map(buildFillerText),
    email: fc.constantFrom('', 'priya@', 'priya@example.com'),
    sizePt: fc.constantFrom(9, 10),
    sections: fc.array(sectionArbitrary, { maxLength: 3 }),
    skillNames: fc.subarray(['SQL', 'Excel', 'Tableau', 'Forecasting', 'dbt']),
  })
  .map(({ summary, email, sizePt, sections, skillNames }): Resume => {
    const resume = buildResume({ summary, sections: [...sections, buildSkillSection(skillNames)] });
    return { ...resume, contact: { ...resume.contact, email }, style: { ...resume.style, sizePt } };
  });
const optionsArbitrary = fc.record({
  template: fc.boolean().map((singleColumn) => buildTemplate(singleColumn)),
  job: fc.constantFrom(undefined, JOB),
});

/** The edit that a user makes in one field for each manual fix. */
const MANUAL_EDITS: Record<string, (draft: Resume, location: FixLocation) => void> = {
  'contact.email': (draft) => {
    draft.contact.email = 'priya@example.com';
  },
  noSummary: (draft) => {
    draft.summary = 'Analyst who explains retail trends clearly.';
  },
  noEducation: (draft) => {
    draft.sections.push(buildSection('education', [buildEntry({ startDate: null })]));
  },
  noNumber: (draft, { target, text }) => {
    if (target.kind === 'bullet') setBulletText(draft, target, `${text} by 15%`);
  },
  unnamedJobs: (draft, { target }) => {
    if (target.kind === 'entry') Object.assign(findEntry(draft, target) ?? {}, { org: 'Acme' });
  },
  reversedDates: (draft, { target }) => {
    const entry = target.kind === 'entry' ? findEntry(draft, target) : undefined;
    if (entry) [entry.startDate, entry.endDate] = [entry.endDate, entry.startDate];
  },
};

test('the total and every category are whole numbers from 0 to 100', () => {
  fc.assert(
    fc.property(resumeArbitrary, optionsArbitrary, (resume, options) => {
      const { total, categories } = scoreResume(resume, options);
      const isValid = (score: number) => Number.isInteger(score) && score >= 0 && score <= 100;
      expect([total, ...Object.values(categories)].filter(isValid)).toHaveLength(10);
    }),
    PARAMETERS,
  );
});

test('calculateAtsTotal equals the total of the report', () => {
  fc.assert(
    fc.property(resumeArbitrary, optionsArbitrary, (resume, { template, job }) => {
      expect(calculateAtsTotal(resume, template, job, SCORING_DATE)).toBe(
        scoreResume(resume, { template, job }).total,
      );
    }),
    PARAMETERS,
  );
});

test('hidden sections and entries change no score', () => {
  fc.assert(
    fc.property(resumeArbitrary, sectionArbitrary, optionsArbitrary, (resume, section, options) => {
      const hiddenEntries = section.entries.map((entry) => ({ ...entry, hidden: true }));
      const sections = [
        ...resume.sections,
        { ...section, hidden: true },
        buildSection(section.type, hiddenEntries),
      ];
      expect(scoreResume({ ...resume, sections }, options).categories).toEqual(
        scoreResume(resume, options).categories,
      );
    }),
    PARAMETERS,
  );
});

test('a total under 100 has a fix, and every fix has a field', () => {
  fc.assert(
    fc.property(resumeArbitrary, optionsArbitrary, (resume, options) => {
      const { total, fixes } = scoreResume(resume, options);
      expect(total === 100 || fixes.length > 0).toBe(true);
      expect(fixes.filter(({ locations }) => locations.length === 0)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('an automatic edit gains the points that its fix shows and resolves the fix', () => {
  let editCount = 0;
  fc.assert(
    fc.property(resumeArbitrary, optionsArbitrary, (resume, options) => {
      const { total, fixes } = scoreResume(resume, options);
      for (const { id, automaticEdit, points } of fixes) {
        if (!automaticEdit) continue;
        editCount++;
        const report = scoreResume(produce(resume, automaticEdit.apply), options);
        expect(points).toBeGreaterThanOrEqual(0);
        expect(report.total).toBe(total + points);
        expect(report.fixes.map((fix) => fix.id)).not.toContain(id);
      }
    }),
    PARAMETERS,
  );
  expect(editCount).toBeGreaterThan(50);
});

test('following a manual fix never lowers the total', () => {
  let editCount = 0;
  fc.assert(
    fc.property(resumeArbitrary, optionsArbitrary, (resume, options) => {
      const { total, fixes } = scoreResume(resume, options);
      for (const { id, locations } of fixes.filter((fix) => fix.id in MANUAL_EDITS)) {
        editCount++;
        const edited = produce(resume, (draft) => {
          for (const location of locations) MANUAL_EDITS[id]?.(draft, location);
        });
        expect(scoreResume(edited, options).total).toBeGreaterThanOrEqual(total);
      }
    }),
    PARAMETERS,
  );
  expect(editCount).toBeGreaterThan(50);
});

test('adding a missing keyword to the skills never lowers the total', () => {
  fc.assert(
    fc.property(resumeArbitrary, (resume) => {
      const { total, missing } = scoreResume(resume, { job: JOB });
      for (const term of missing) {
        const edited = addKeywordToSkills(resume, term, createTestId);
        expect(scoreResume(edited, { job: JOB }).total).toBeGreaterThanOrEqual(total);
      }
    }),
    PARAMETERS,
  );
});
