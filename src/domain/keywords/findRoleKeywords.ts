import { ROLE_LISTS } from '@/data/roles';
import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import type { JobKeyword } from '@/types/keyword.types';
import type { Entry, Resume } from '@/types/resume.types';

import { formatKeywordTerm } from './formatKeyword';
import {
  addPhrase,
  createPhraseIndex,
  findPhraseAt,
  type Phrase,
  type PhraseIndex,
  type TokenSpan,
} from './phraseIndex';
import { findSkillSpelling } from './skillDictionary';
import { tokenizeText, type Token } from './tokenizeText';

export interface RoleKeywords {
  /** The name of the role, such as "Data Analyst". */
  role: string;
  keywords: JobKeyword[];
}

interface Role {
  name: string;
  skillList: string;
  /** Resolved against the dictionary on first use. */
  keywords?: JobKeyword[];
}

const TITLE_NOUN = /(?:er|or|ist|ian|ant|analyst|admin|dba)$/;

/** "Marketing intern" names a field but no role, so the field's entry-level role stands for it. */
const TRAINEE_NOUN = /\b(?:intern(?:ship)?|student|trainee|graduate|apprentice)\b/i;
const ENTRY_LEVEL_NOUNS = ['assistant', 'engineer', 'analyst'];

let roleIndex: PhraseIndex<Role> | undefined;

function buildRoleIndex(): PhraseIndex<Role> {
  const index = createPhraseIndex<Role>();
  for (const line of ROLE_LISTS.flatMap((list) => list.trim().split('\n'))) {
    const [titleList = '', skillList = ''] = line.trim().split(': ');
    const titles = titleList.split('|');
    const role = { name: titles[0] ?? '', skillList };
    for (const title of titles) addPhrase(index, title, role);
  }
  return index;
}

/** "Server" in "SQL Server DBA" only describes the title after it. */
function modifiesTitle(tokens: readonly Token[], { startIndex, endIndex }: TokenSpan): boolean {
  const next = tokens[endIndex];
  return endIndex - startIndex === 1 && next?.separator === 'space' && TITLE_NOUN.test(next.word);
}

/** The longest role title in `text`; of equally long ones, the first. */
function findLongestTitle(text: string): Phrase<Role> | undefined {
  const index = (roleIndex ??= buildRoleIndex());
  const tokens = tokenizeText(text);
  return tokens
    .flatMap((_, startIndex) => {
      const match = findPhraseAt(index, tokens, startIndex);
      return match && !modifiesTitle(tokens, match) ? match.phrases : [];
    })
    .sort((left, right) => right.tokenCount - left.tokenCount)[0];
}

function findRole(text: string): Role | undefined {
  const title = findLongestTitle(text);
  if (title || !TRAINEE_NOUN.test(text)) return title?.value;
  return ENTRY_LEVEL_NOUNS.map((noun) => findLongestTitle(text.replace(TRAINEE_NOUN, noun))).find(
    (entryLevelTitle) => entryLevelTitle && entryLevelTitle.tokenCount > 1,
  )?.value;
}

function findLatestPosition(resume: Resume): Entry | undefined {
  // "present" sorts after every date.
  const getEndDate = (entry: Entry): string => entry.endDate ?? entry.startDate ?? '';
  return getVisibleSections(resume)
    .filter(isDetailSection)
    .flatMap((section) => (section.type === 'experience' ? section.entries : []))
    .reduce<Entry | undefined>(
      (latest, entry) => (latest && getEndDate(latest) >= getEndDate(entry) ? latest : entry),
      undefined,
    );
}

function createRoleKeyword(spelling: string): JobKeyword {
  const kind = findSkillSpelling(spelling)?.value.skill.kind ?? 'method';
  return { term: formatKeywordTerm(spelling), importance: 'required', sentence: '', kind };
}

/** The usual skills of the role in the title, else in the headline, else in the latest position. */
export function findRoleKeywords(resume: Resume): RoleKeywords | null {
  const role =
    findRole(resume.title) ??
    findRole(resume.headline ?? '') ??
    findRole(findLatestPosition(resume)?.title ?? '');
  if (!role) return null;
  role.keywords ??= role.skillList.split(', ').map(createRoleKeyword);
  return { role: role.name, keywords: role.keywords };
}
