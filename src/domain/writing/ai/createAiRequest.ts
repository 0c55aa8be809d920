import { formatDateRange } from '@/domain/dates/resumeDates';
import {
  getSectionTitle,
  getVisibleSections,
  isSkillSection,
} from '@/domain/editing/resumeSections';
import type { ChatMessage } from '@/types/ai.types';
import type { JobPosting } from '@/types/job.types';
import type { Resume, Section } from '@/types/resume.types';

import type { WritingInput } from '../drafts/collectFacts';
import { formatOptional } from '../drafts/phrasing';
import { redactContactDetails } from './redactContactDetails';

export interface AiRequest {
  /** Exactly what leaves the device, besides the model name and the key. */
  messages: ChatMessage[];
  /** Turns the model's reply into the text that the user sees. Empty when nothing usable is left. */
  readReply: (reply: string) => string;
}

export type AiDocumentKind = 'summary' | 'coverLetter' | 'questions';

export const CONNECTION_TEST_PROMPT = 'Reply with the word OK.';

const SYSTEM_PROMPT =
  'You edit job applications. Use only facts from the text you are given. Never invent a number, skill, employer or qualification, and never turn helping into leading. Keep placeholders such as [PRIVATE_1] unchanged. Reply with the requested text only, without Markdown or comments.';

const INSTRUCTIONS: Record<AiDocumentKind, string> = {
  summary:
    'Write a resume summary of two to four sentences, without “I”, from the strongest evidence in the resume.',
  coverLetter:
    'Write a cover letter of at most 300 words for this job, from the strongest evidence in the resume. Start with “Dear Hiring Manager,” and end with “Sincerely,” and no name.',
  questions:
    'List ten likely interview questions for this job: on its skills, on the resume’s bullets and on what the resume lacks. After each, quote the resume bullet to answer from.',
};

function removeMarkdown(reply: string): string {
  return reply
    .replace(/^```\w*$/gm, '')
    .trim()
    .replace(/^(?:(?:sure|certainly)[!,.] )?here(?:['’]s| is| are)[^\n]{0,120}:\n/i, '')
    .replace(/\*\*|^#+ /gm, '')
    .trim();
}

function createRequest(
  prompt: string,
  resume: Resume,
  formatReply: (text: string) => string,
): AiRequest {
  const { text, restoreDetails } = redactContactDetails(prompt, resume.contact);
  return {
    messages: [
      { role: 'system', content: SYSTEM_PROMPT },
      { role: 'user', content: text },
    ],
    readReply: (reply) => formatReply(restoreDetails(removeMarkdown(reply))),
  };
}

/** Locations, links and credential numbers are omitted: the model does not need them. */
function formatSection(section: Section): string {
  const lines = isSkillSection(section)
    ? [section.entries.map(({ name, level }) => (level ? `${name} (${level})` : name)).join(', ')]
    : section.entries.flatMap((entry) => [
        [entry.title, entry.org, formatDateRange(entry)].filter(Boolean).join(', '),
        ...entry.bullets.map(({ text }) => `- ${text}`),
      ]);
  return [`${getSectionTitle(section)}:`, ...lines].join('\n');
}

/** The text of `resume` that an AI request may contain. */
export function formatResumeForAi(resume: Resume): string {
  return [resume.headline, resume.summary, ...getVisibleSections(resume).map(formatSection)]
    .filter(Boolean)
    .join('\n\n');
}

function formatJob({ role, company, description }: JobPosting): string {
  return ['JOB', role, company, description].filter(Boolean).join('\n');
}

/** The name never reaches the model, so it is added to the letter here. */
function signLetter(letter: string, name: string): string {
  const unsignedLetter = letter.replace(/\n\[[^\]\n]{1,40}\]$/, '').trimEnd();
  return !unsignedLetter || unsignedLetter.endsWith(name)
    ? unsignedLetter
    : unsignedLetter + formatOptional('\n', name);
}

export function createDocumentRequest(
  kind: AiDocumentKind,
  { resume, job }: Omit<WritingInput, 'today'>,
): AiRequest {
  const prompt = [
    INSTRUCTIONS[kind],
    `RESUME\n${formatResumeForAi(resume)}`,
    ...(job ? [formatJob(job)] : []),
  ].join('\n\n');
  return createRequest(prompt, resume, (text) =>
    kind === 'coverLetter' ? signLetter(text, resume.contact.name.trim()) : text,
  );
}

export function createBulletRequest(
  bulletText: string,
  resume: Resume,
  isCurrentRole: boolean,
): AiRequest {
  const prompt = `Rewrite this resume bullet as one concise line that starts with a strong action verb in the ${isCurrentRole ? 'present' : 'past'} tense.\n\n${bulletText}`;
  return createRequest(prompt, resume, (text) =>
    (text.split('\n')[0] ?? '')
      .trim()
      .replace(/^(?:[•*–-]|\d\.) +/, '')
      .replace(/^["“](.*)["”]$/, '$1')
      .trim(),
  );
}
