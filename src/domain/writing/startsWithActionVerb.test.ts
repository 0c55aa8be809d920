import { ACTION_VERBS } from '@/data/writing/actionVerbs';

import { startsWithActionVerb } from './startsWithActionVerb';

test('bundles at least 300 action verbs', () => {
  expect(ACTION_VERBS.size).toBeGreaterThanOrEqual(300);
});

test.each([
  'Lead a team',
  'Leads a team',
  'Led a team',
  'Leading a team',
  'Organized events',
  'Organised events',
  'Modeled demand',
  'Modelled demand',
  'Analysed results',
  'Enrolled students',
  'Triaged patients',
  'Welded frames',
  'Debrided wounds',
  'Art-directed a campaign',
  '• Cut costs',
  'Consistently exceeded targets',
  'Co-founded a charity',
  'Reconfigured routers',
  'Supply parts to dealers',
])('accepts "%s"', (text) => {
  expect(startsWithActionVerb(text)).toBe(true);
});

test.each([
  '',
  'Responsible for sales',
  'Helped with sales',
  'Worked on the app',
  'Design of bridges',
  'Training of staff',
  'Monthly reports',
  'Research assistant in a lab',
  'Experienced analyst',
  'Detail-oriented analyst',
  'Tasked with sales',
  'constructor',
])('rejects "%s"', (text) => {
  expect(startsWithActionVerb(text)).toBe(false);
});
