import { isValidEmail, isValidPhone } from './contactValidation';

test.each([
  'a@example.com',
  ' first.last+jobs@mail.example.co.uk ',
  "o'neil@example.ie",
  'inés@correo.es',
])('accepts the email "%s"', (email) => {
  expect(isValidEmail(email)).toBe(true);
});

test.each([
  '',
  'a@example',
  'a example.com',
  'a@@example.com',
  'a..b@example.com',
  'a@example.c',
  'a@example,com',
])('rejects the email "%s"', (email) => {
  expect(isValidEmail(email)).toBe(false);
});

test.each([
  '(614) 555-0142',
  '+34 655 50 01 42',
  '+44 (0)20 7946 0958',
  '(+91) 98765 43210',
  '030/1234567',
  '614.555.0142 ext. 12',
  '614‑555‑0142 (mobile)',
  '\u202A+1 614 555 0142\u202C',
  '+1 614 555 0142 / +1 614 555 0199',
])('accepts the phone number "%s"', (phone) => {
  expect(isValidPhone(phone)).toBe(true);
});

test.each(['', '555-014', 'call me', '614-555-XXXX', '1234567890123456'])(
  'rejects the phone number "%s"',
  (phone) => {
    expect(isValidPhone(phone)).toBe(false);
  },
);
