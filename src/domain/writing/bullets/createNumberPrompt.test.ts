import { createNumberPrompt } from './createNumberPrompt';

test.each([
  ['Built weekly dashboards for managers', 'How many dashboards?'],
  ['Provided care to patients', 'How many patients?'],
  ['Reduced waiting times', 'By how much?'],
  ['Led a team', 'How many people in the team?'],
  ['Opened the store', 'What was the result, in numbers?'],
])('asks about "%s": %s', (text, expected) => {
  expect(createNumberPrompt(text)?.question).toBe(expected);
});

test.each([
  ['Helped organise events', '6', 'Helped organise 6 events'],
  [
    'Built an app with shared and synchronized calendars',
    '90 users',
    'Built an app with shared and synchronized calendars (90 users)',
  ],
  ['Built weekly dashboards for managers', '14', 'Built 14 weekly dashboards for managers'],
  ['Wrote several reports', '9 reports', 'Wrote 9 reports'],
  ['Answered customer calls', '80 a day', 'Answered 80 customer calls a day'],
  ['Reduced costs through automation', '20%', 'Reduced costs by 20% through automation'],
  ['Opened the store!', '£900 a day', 'Opened the store (£900 a day)!'],
  ['Set up laptops', '30', 'Set up 30 laptops'],
  ['Raised money for charity', '£900', 'Raised £900 for charity'],
  ['Cut load time.', 'from 4 s to 1 s', 'Cut load time from 4 s to 1 s.'],
  ['Led a team to deliver a website', '8', 'Led a team of 8 to deliver a website'],
  ['Automated the rota.', 'saving 5 hours a week', 'Automated the rota, saving 5 hours a week.'],
])('inserts into "%s" the answer "%s"', (text, answer, expected) => {
  expect(createNumberPrompt(text)?.insertAnswer(answer)).toBe(expected);
});

test('asks nothing about a bullet that has a number', () => {
  expect(createNumberPrompt('Cut stockouts 18%')).toBeUndefined();
});
