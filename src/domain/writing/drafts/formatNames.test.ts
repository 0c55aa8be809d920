import { formatOrganization, formatRolePhrase, formatTitle } from './formatNames';

test.each([
  ['Registered Nurse II, Med-Surg/Telemetry', 'Registered Nurse'],
  ['Registered Nurse RN', 'Registered Nurse'],
  ['Analyst (Remote) | REQ-12', 'Analyst'],
  ['Director, Marketing', 'Director of Marketing'],
  ['SENIOR ICU NURSE', 'Senior ICU Nurse'],
  ['ELECTRICIAN', 'Electrician'],
  ['Electrician x2', 'Electrician'],
  ['NURSE', 'Nurse'],
  ['SENDCO', 'SENDCO'],
  ['Staff Nurse Band 5', 'Staff Nurse Band 5'],
  ['IT Support Level 1', 'IT Support Level 1'],
  ['Senior / Lead Engineer', 'Senior / Lead Engineer'],
  ['UX / UI Designer', 'UX / UI Designer'],
  ['Marketing Internship', 'Marketing Intern'],
  ['Work experience', ''],
  ['HEAD OF DATA', 'Head of Data'],
])('formats the title "%s" as "%s"', (title, expected) => {
  expect(formatTitle(title)).toBe(expected);
});

test.each([
  ['Analyst', 'as an Analyst'],
  ['Front Desk', 'in a Front Desk role'],
  ['Chef de Partie', 'as a Chef de Partie'],
  ['RN', 'as an RN'],
  ['Digital Content', 'in a Digital Content role'],
  ['Warehouse', 'in a Warehouse role'],
  ['Director of Marketing', 'as Director of Marketing'],
  ['Head of Sales', 'as Head of Sales'],
  ['Co-Founder & CTO', 'as Co-Founder & CTO'],
])('formats the role "%s" as "%s"', (title, expected) => {
  expect(formatRolePhrase(title)).toBe(expected);
});

test.each([
  ['OAKFIELD ACADEMY', 'Oakfield Academy'],
  ['NVIDIA', 'NVIDIA'],
  ['KPMG LLP', 'KPMG LLP'],
  ['Leeds University, Biology Department', 'Leeds University'],
  ['University of California, Berkeley', 'the University of California, Berkeley'],
  ['Self-employed', ''],
  ['Confidential', ''],
  ['werner enterprises', 'Werner Enterprises'],
  ['hsbc', 'HSBC'],
  ['at&t', 'AT&T'],
  ['monday.com', 'monday.com'],
])('formats the organization "%s" as "%s"', (name, expected) => {
  expect(formatOrganization(name)).toBe(expected);
});
