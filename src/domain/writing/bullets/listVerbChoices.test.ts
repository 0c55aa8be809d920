import { listVerbChoices } from './listVerbChoices';

const getRewrites = (text: string) => listVerbChoices(text, { isCurrentRole: false });
const listVerbs = (text: string) => getRewrites(text).choices.map(({ verb }) => verb);

test('offers verbs that suit the object', () => {
  expect(listVerbs('Responsible for weekly dashboards')).toEqual([
    'Maintained',
    'Managed',
    'Owned',
    'Built',
  ]);
});

test('offers synonyms in the tense of the bullet', () => {
  expect(listVerbs('Trains new employees')).toEqual(['Trains', 'Coaches', 'Mentors', 'Onboards']);
});

test('offers only supporting verbs for help', () => {
  expect(listVerbs('Helped with the product launch')).toEqual([
    'Supported',
    'Contributed to',
    'Collaborated on',
  ]);
});

test('offers the verb of a routine task that the writer helped with, without selecting it', () => {
  expect(listVerbs('helped with training new staff')).toEqual(['Trained', 'Helped']);
  expect(listVerbs('Helped to train new staff')).toEqual(['Trained']);
  expect(getRewrites('helped with training new staff').defaultChoice).toBeUndefined();
});

test('does not offer to guide a manager', () => {
  expect(listVerbs('Helped my manager with the rota')).toEqual(['Assisted', 'Supported']);
});

test('offers no synonym for a phrasal verb', () => {
  expect(listVerbs('Took over the accounts')).toEqual([]);
});

test('offers verbs for people whose age is given', () => {
  expect(listVerbs('Worked with children aged 3-5')[0]).toBe('Cared for');
});

test('selects no verb when only the user knows which is true', () => {
  expect(getRewrites('Worked on cars and vans').defaultChoice).toBeUndefined();
});

test.each([
  ['Helped customers find products', 'Assisted customers in finding products'],
  ['Helped organise the summer fair', 'Contributed to organising the summer fair'],
  ['Used Excel to track inventory.', 'Tracked inventory using Excel.'],
  ['Made reports for management', 'Produced reports for management'],
  ['helped with training 3 new starters', 'Trained 3 new starters'],
  ['Helped serve food and clean tables', 'Served food and cleaned tables'],
  ['Helped with training staff and running the store', 'Helped train staff and run the store'],
  ['worked on the till and stocked shelves', 'Operated the till and stocked shelves'],
  ['Made coffee', 'Prepared coffee'],
  ['Bank reconciliations', 'Conducted bank reconciliations'],
  ['A chat app for students', 'Maintained a chat app for students'],
  ['Responsible for quotes and invoicing', 'Managed quotes and invoicing'],
  ['I built an app', 'Built an app'],
  ['Weekly reports for the board', 'Produced weekly reports for the board'],
])('first offers to rewrite "%s" as "%s"', (text, expected) => {
  const [choice] = getRewrites(text).choices;
  expect(`${choice?.verb}${choice?.complement}`).toBe(expected);
});

test.each([
  'Wiring diagrams and drawings',
  'Processing invoices and chasing late payments',
  'Duties included keeping logs, fueling and securing loads',
  'Made 80 cold calls a day',
  'Got customers to sign up',
])('leaves "%s" unchanged until the user chooses', (text) => {
  expect(getRewrites(text)).toMatchObject({ text, defaultChoice: undefined });
});
