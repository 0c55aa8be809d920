import type { DetailSectionType } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';
import { collapseSpaces, splitAtWhitespace, splitIntoRuns } from '../textShape';
import type { HeaderNames } from './assignHeaderParts';
import { isProse } from './isProse';
import { hasReversibleNames } from './sectionShape';
import { getTitleEvidence } from './splitNamePair';

const MAX_LABEL_WORD_COUNT = 4;
const MIN_NAME_EVIDENCE = 2;

function isListLabel({ text, isListItem }: Paragraph): boolean {
  return (
    !isListItem && text.endsWith(':') && splitAtWhitespace(text).length <= MAX_LABEL_WORD_COUNT
  );
}

/**
 * The bullets of an entry. A label such as "Key results:" joins the bullet after it, and a first
 * bullet that is the entry's missing title or organisation fills that field.
 */
export function readEntryBody(
  body: readonly Paragraph[],
  names: HeaderNames,
  type: DetailSectionType,
): Pick<HeaderNames, 'title' | 'org'> & { texts: string[] } {
  const texts = splitIntoRuns(body, (_, previous) => !isListLabel(previous)).map((run) =>
    collapseSpaces(run.map(({ text }) => text).join(' ')),
  );
  const { title, org } = names;
  const [first = ''] = texts;
  const evidence = hasReversibleNames(type) && !isProse(first) ? getTitleEvidence(first, type) : 0;
  if (org && !title && evidence >= MIN_NAME_EVIDENCE)
    return { title: first, org, texts: texts.slice(1) };
  if (title && !org && evidence <= -MIN_NAME_EVIDENCE)
    return { title, org: first, texts: texts.slice(1) };
  return { title, org, texts };
}
