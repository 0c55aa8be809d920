import { rewriteWeakPhrases } from './rewriteWeakPhrases';

const rewrite = (text: string) => rewriteWeakPhrases(text, { isCurrentRole: false });

test.each([
  ['Responsible for weekly dashboards', 'Maintained weekly dashboards'],
  ['Tasked with a migration', 'Handled a migration'],
  ['Dealt with angry customers', 'Handled angry customers'],
  ['Looked after 12 residents', 'Cared for 12 residents'],
  ['Responsible for 6 patients per shift', 'Cared for 6 patients per shift'],
  ['Responsible for a 20% increase in sales', 'Delivered a 20% increase in sales'],
  [
    'Responsible for managing a team and training new staff',
    'Managed a team and trained new staff',
  ],
  [
    'Responsible for designing, building and testing APIs, reducing errors',
    'Designed, built and tested APIs, reducing errors',
  ],
  [
    'Responsible for maintaining tools and operating procedures',
    'Maintained tools and operating procedures',
  ],
  [
    'Duties included customer service and merchandising',
    'Handled customer service and merchandising',
  ],
  [
    'Responsible for driving a forklift and completing stock checks',
    'Drove a forklift and completed stock checks',
  ],
  ['Responsible for overseeing staff and stock control', 'Oversaw staff and stock control'],
  ['Responsible for marketing campaigns', 'Managed marketing campaigns'],
  [
    'Responsible for overseeing hiring, training and onboarding',
    'Oversaw hiring, training and onboarding',
  ],
  ['Responsible for the design and development of an app', 'Designed and developed an app'],
  ['I was responsible for organising events on a weekly basis', 'Organised events weekly'],
  ['Duties included: answering phones and filing documents', 'Answered phones and filed documents'],
  [
    'Successfully managed to cut costs by automating reports and reducing waste',
    'Cut costs by automating reports and reducing waste',
  ],
  [
    'Worked with engineers in order to ship features',
    'Collaborated with engineers to ship features',
  ],
  [
    'Built a dashboard and helped with the migration',
    'Built a dashboard and supported the migration',
  ],
])('rewrites "%s"', (text, expected) => {
  expect(rewrite(text)).toBe(expected);
});

test.each([
  ['Helped with data quality checks', 'Supported data quality checks'],
  ['Assisted in the design of a bridge', 'Supported the design of a bridge'],
  ['Involved in the product launch', 'Contributed to the product launch'],
])('keeps "%s" a supporting claim', (text, expected) => {
  expect(rewrite(text)).toBe(expected);
});

test.each([
  'Worked on a busy surgical ward',
  'Worked with SQL and Python',
  'Participated in a leadership course',
  'Led the team responsible for billing',
  'Landed safely and successfully',
  'Responsible for',
  'Team player',
  'Worked with animals',
  'Responsible for driving a forklift and stock checks',
  'Responsible for answering phones and data entry',
  'Duties included cleaning rooms, building maintenance and laundry',
  'Looked after the elderly',
  'Helped with the dishes',
  'Helped with cleaning',
  'Helped with training new staff',
  'Helped to lead a charity run and raise funds',
  'Responsible for sales and managing staff',
  'Responsible for the budget and managed the release process',
  'Supported the launch and helped with the audit',
  'Helped in the kitchen',
  'Worked on reception',
  'Duties included but were not limited to filing',
  'Responsible for answering calls, scheduling visits, filing and data entry',
])('leaves "%s" unchanged', (text) => {
  expect(rewrite(text)).toBe(text);
});

test('uses the present tense in a current role', () => {
  expect(rewriteWeakPhrases('Responsible for training new staff', { isCurrentRole: true })).toBe(
    'Train new staff',
  );
});

test('keeps the past tense of a phrase in a current role', () => {
  expect(rewriteWeakPhrases('Helped with the audit', { isCurrentRole: true })).toBe(
    'Supported the audit',
  );
});
