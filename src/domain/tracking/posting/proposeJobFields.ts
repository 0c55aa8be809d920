import type { JobFormValues } from '../jobFormSchema';
import { listContentLines } from './postingLines';
import { proposeCompany } from './proposeCompany';
import { proposeLocation } from './proposeLocation';
import { proposeRole } from './proposeRole';
import { proposeSalary } from './proposeSalary';

export const PROPOSED_FIELD_NAMES = ['role', 'company', 'url', 'location', 'salary'] as const;
export type ProposedJobFields = Pick<JobFormValues, (typeof PROPOSED_FIELD_NAMES)[number]>;

/** Text past this length is not read, so that an oversized paste stays responsive. */
const MAX_READ_LENGTH = 30_000;
const MAX_PROPOSED_TEXT_LENGTH = 120;
const MAX_PROPOSED_URL_LENGTH = 1_000;

/** An identifier or a further path segment distinguishes a posting from a careers page. */
const POSTING_URL =
  /(?:job|career|vacanc|position|opening|apply|recruit|greenhouse|lever\.co|ashbyhq)[^/]*(?:\d|\/.)/i;
const POLICY_URL = /privacy|eeo|e-verify|dol\.gov|benefits|accommodation|cookie|terms/i;

/** The link to the posting itself, in preference to other links in its text. */
function proposeUrl(text: string): string {
  const urls = (text.match(/https?:\/\/[^\s<>"()[\]]+/gi) ?? [])
    .filter((url) => url.length <= MAX_PROPOSED_URL_LENGTH && !POLICY_URL.test(url))
    .map((url) => url.replace(/[.,;:!?]$/, ''));
  return urls.find((url) => POSTING_URL.test(url) || text.startsWith(url)) ?? '';
}

function keepIfShort(text = ''): string {
  return text.length <= MAX_PROPOSED_TEXT_LENGTH ? text : '';
}

/** Reads the form's fields from a pasted posting. A field that is not found is the empty string. */
export function proposeJobFields(description: string): ProposedJobFields {
  const text = description.slice(0, MAX_READ_LENGTH).trim();
  const lines = listContentLines(text);
  const url = proposeUrl(text);
  const role = keepIfShort(proposeRole(lines));
  const company = keepIfShort(proposeCompany(lines, role || undefined, url));
  const location = keepIfShort(proposeLocation(lines, [role, company].filter(Boolean)));
  return { role, company, url, location, salary: keepIfShort(proposeSalary(lines)) };
}
