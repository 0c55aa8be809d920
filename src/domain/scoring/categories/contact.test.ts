import { buildCompleteResume, scoreResume } from '@test/fixtures/scoringFixtures';

import type { Contact } from '@/types/resume.types';

function scoreContact(overrides: Partial<Contact>) {
  const resume = buildCompleteResume();
  return scoreResume({ ...resume, contact: { ...resume.contact, ...overrides } });
}

test.each([
  [{}, 100],
  [{ email: '' }, 67],
  [{ email: '', phone: '' }, 33],
  [{ name: ' ', email: '', phone: '' }, 0],
  [{ email: 'priya@example' }, 67],
  [{ location: '' }, 100],
])('contact details changed to %j score %i', (overrides, expectedScore) => {
  expect(scoreContact(overrides).categories.contact).toBe(expectedScore);
});

test('a blank email gets a fix that opens the email field', () => {
  expect(scoreContact({ email: '' }).fixes).toMatchObject([
    { message: 'Add your missing email address', target: { kind: 'contact', field: 'email' } },
  ]);
});

test('an invalid email gets a fix that asks for a correction', () => {
  expect(scoreContact({ email: 'priya@' }).fixes[0]?.message).toBe('Correct your email address');
});
