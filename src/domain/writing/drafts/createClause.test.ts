import { buildEntry } from '@test/fixtures/builders';

import { createClause } from './createClause';

const pastRole = buildEntry({ bullets: ['Serve guests'] });
const currentRole = { ...pastRole, endDate: 'present' };

test.each([
  ['Cut costs 5%. Won an award.', 'cut costs 5%'],
  ['Served patients at St. Mary’s', 'served patients at St. Mary’s'],
  ['Raised over $2M. Hired a team.', 'raised over $2M'],
  ['Advised the U.K. Treasury on tax', 'advised the U.K. Treasury on tax'],
  ['Taught Years 7 - 11', 'taught Years 7 - 11'],
  ['Promoted to head of year', 'was promoted to head of year'],
  ['Install conduit in offices', 'installed conduit in offices'],
  ['Processing invoices and resolving queries', 'processed invoices and resolved queries'],
  ['Trained 9 cooks, wrote rotas', 'trained 9 cooks and wrote rotas'],
  ['Cut waste, saving £200 a week', 'cut waste, saving £200 a week'],
  ['• Built pipelines w/ Jenkins!!', 'built pipelines with Jenkins'],
  ['Featured in Design Week', 'was featured in Design Week'],
  [
    'Processing invoices and chasing debts',
    'was responsible for processing invoices and chasing debts',
  ],
])('turns "%s" of a past role into "%s"', (text, expected) => {
  expect(createClause(text, pastRole)?.text).toBe(expected);
});

test('turns the third person of a current role into the first person', () => {
  expect(createClause('Manages the rota and reports to the director', currentRole)?.text).toBe(
    'manage the rota and report to the director',
  );
});

test('keeps an ambiguous present form as an infinitive', () => {
  expect(createClause('Manage sales and support staff', pastRole)?.tense).toBe('infinitive');
});

test.each([
  'Used by 300 students',
  'Built with React and Redux',
  'Month-end journals and accruals',
  'Tools: Git, Jira and Figma',
  'Stock control and ordering',
  'Volunteer instructor teaching pupils to code',
  'Lead programmer on a racing game',
  'Ran the Instagram account, followers up 40%',
  'Wrote a paper, published in Nature',
  'Wiring diagrams and drawings',
  'Design docs and code reviews',
  'Managed Daily Store Operations',
  'Increased sales by [X]%',
  'Managed budgets of $50K - $200K',
  'Led the Year 7 - Year 9 transition',
  'Supervised 12 staff Monday - Friday',
  'Established the lab; secured $2M in grants',
])('gives no clause for "%s"', (text) => {
  expect(createClause(text, currentRole)).toBeUndefined();
});

test('conjugates every verb of a list in the third person', () => {
  expect(
    createClause('Provides care, administers medication and documents in Epic', currentRole)?.text,
  ).toBe('provide care, administer medication and document in Epic');
});

test('keeps a responsibility that has no safe rewrite', () => {
  expect(createClause('In charge of the budget and reconciling it monthly', pastRole)?.text).toBe(
    'was in charge of the budget and reconciling it monthly',
  );
});
