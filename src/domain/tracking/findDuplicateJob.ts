import type { Job } from '@/types/job.types';
import { foldText } from '@/utils/matchesQuery';

type JobIdentity = Pick<Job, 'role' | 'company' | 'description' | 'url'>;

/** A shorter description, such as "See website", does not identify a job. */
const MIN_DESCRIPTION_LENGTH = 100;
const TRACKING_PARAMETER = /^(?:utm_\w+|ref|refid|trk|trackingid|src|source|gh_src|from|fbclid)=/;
const LEGAL_SUFFIXES = new Set([
  'inc',
  'llc',
  'ltd',
  'limited',
  'plc',
  'gmbh',
  'corp',
  'co',
  'the',
]);
const ROLE_ABBREVIATIONS = new Map([
  ['sr', 'senior'],
  ['snr', 'senior'],
  ['jr', 'junior'],
  ['mgr', 'manager'],
]);

function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\s.,()/&'’–—-]+/)
    .filter((word) => word !== '' && word !== 'and');
}

function normalizeCompany(company: string): string {
  return splitWords(company)
    .filter((word) => !LEGAL_SUFFIXES.has(word))
    .join('');
}

function normalizeRole(role: string): string {
  return splitWords(role)
    .map((word) => ROLE_ABBREVIATIONS.get(word) ?? word)
    .sort()
    .join(' ');
}

/** Keeps the query parameters that may identify a posting, such as `jk` or `gh_jid`. */
function normalizeUrl(url = ''): string {
  const [path = '', query = ''] = url
    .toLowerCase()
    .replace(/^(?:https?:\/\/)?(?:www\.)?/, '')
    .split('?');
  const parameters = query.split('&').filter((pair) => pair && !TRACKING_PARAMETER.test(pair));
  return [path.replace(/\/$/, ''), ...parameters.sort()].join('&');
}

/** The first job with the same posting URL, the same role at the same company, or the same text. */
export function findDuplicateJob(candidate: JobIdentity, jobs: readonly Job[]): Job | undefined {
  const url = normalizeUrl(candidate.url);
  const company = normalizeCompany(candidate.company);
  const role = normalizeRole(candidate.role);
  const description = candidate.description.trim();
  // A site's home or careers page is shared by all of its postings; an id has digits.
  const isPostingUrl = /\d/.test(url);
  return jobs.find(
    (job) =>
      (isPostingUrl && normalizeUrl(job.url) === url) ||
      (description.length >= MIN_DESCRIPTION_LENGTH && job.description === description) ||
      (company !== '' &&
        role !== '' &&
        normalizeCompany(job.company) === company &&
        normalizeRole(job.role) === role),
  );
}
