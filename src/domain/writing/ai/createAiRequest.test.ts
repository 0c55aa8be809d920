import { buildEntry, buildJob, buildResume, buildSection } from '@test/fixtures/builders';

import { createBulletRequest, createDocumentRequest } from './createAiRequest';

const contact = {
  name: 'Inés Will',
  email: 'ines@example.com',
  phone: '+34 655 50 01 42',
  location: 'Valencia, Spain',
  links: ['https://inesw.es/'],
};
const DETAIL_PATTERN = /In[eé]s|INÉS|Will\b|example\.com|655|50.?01.?42|Valencia|LIC-9|@will/;
const bulletText = 'Inés answers on 655500142 or INES@example.com, see inesw.es or @will';
const entry = buildEntry({
  location: 'Valencia',
  extra: { credentialId: 'LIC-9' },
  bullets: [bulletText],
});
const resume = buildResume({
  contact,
  summary: 'INÉS WILL lives in Valencia, Spain.',
  sections: [buildSection('experience', [entry])],
});
const job = buildJob({ description: 'You will write to jo@example.com in 2019-2023.' });

test.each(['summary', 'coverLetter', 'questions'] as const)(
  'leaves the contact details out of a %s request',
  (kind) => {
    expect(JSON.stringify(createDocumentRequest(kind, { resume, job }).messages)).not.toMatch(
      DETAIL_PATTERN,
    );
  },
);

test('leaves the contact details out of a bullet request', () => {
  expect(JSON.stringify(createBulletRequest(bulletText, resume, false).messages)).not.toMatch(
    DETAIL_PATTERN,
  );
});

test('keeps an ordinary word that equals a name, and a range of years', () => {
  expect(createDocumentRequest('summary', { resume, job }).messages[1]?.content).toMatch(
    /You will write to \[PRIVATE_\d+\] in 2019-2023\./,
  );
});

test('restores a redacted detail in the reply', () => {
  expect(
    createBulletRequest('Built inesw.es', resume, false).readReply('Launched [PRIVATE_1]'),
  ).toBe('Launched inesw.es');
});

test('signs a cover letter on the device', () => {
  expect(
    createDocumentRequest('coverLetter', { resume, job }).readReply(
      'Hello.\n\nSincerely,\n[Your Name]',
    ),
  ).toBe('Hello.\n\nSincerely,\nInés Will');
});

test.each([
  'Here is the improved bullet:\n\n- **Built** an app',
  '"Built an app"',
  '```text\nBuilt an app\n```',
  'Built an app\n\nThis is stronger.',
])('reads the bullet from the reply %j', (reply) => {
  expect(createBulletRequest('Made an app', resume, false).readReply(reply)).toBe('Built an app');
});

test('keeps a qualification that also follows the name', () => {
  const blankResume = buildResume();
  const nurse = { ...blankResume, contact: { ...blankResume.contact, name: 'Maria Okafor, RN' } };
  expect(createBulletRequest('Okafor led RN training', nurse, false).messages[1]?.content).toMatch(
    /\[PRIVATE_1\] led RN training$/,
  );
});
