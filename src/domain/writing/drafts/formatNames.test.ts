import { formatOrganization, formatRole, formatTitle } from './formatNames';

test.each([
  ['Registered Nurse II, Med-Surg/Telemetry', 'Registered Nurse'],
  ['Registered Nurse RN', 'Registered Nurse'],
  ['Analyst (Remote) | REQ-12', 'Analyst'],
  ['Director, Marketing', 'Director of Marketing'],
  ['SENIOR ICU NURSE', 'Senior ICU Nurse'],
  ['HEAD OF DATA', 'Head of Data'],
])('formats the title "%s" as "%s"', (title, expected) => {
  expect(formatTitle(title)).toBe(expected);
});

test.each([
  ['Analyst', 'an Analyst'],
  ['Head of Sales', 'Head of Sales'],
  ['Co-Founder & CTO', 'Co-Founder & CTO'],
])('formats the role "%s" as "%s"', (title, expected) => {
  expect(formatRole(title)).toBe(expected);
});

test.each([
  ['OAKFIELD ACADEMY', 'Oakfield Academy'],
  ['NVIDIA', 'NVIDIA'],
  ['KPMG LLP', 'KPMG LLP'],
  ['Leeds University, Biology Department', 'Leeds University'],
  ['University of California, Berkeley', 'the University of California, Berkeley'],
  ['Self-employed', ''],
])('formats the organization "%s" as "%s"', (name, expected) => {
  expect(formatOrganization(name)).toBe(expected);
});
