import type { DetailSectionType } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';
import { isDateText } from '../findDateRange';
import { splitAtWhitespace } from '../textShape';
import { DESCRIPTION_LABEL_PATTERN, FIELD_LABEL_PATTERN } from './entryDetails';
import { isProse } from './isProse';

const COLUMN_LABEL_PATTERN =
  /^(?:degree|course|qualification|exam|institut|school|college|university|board|year|percentage|marks|grade|c?gpa|result|dates?|period|duration|company|employer|organi[sz]ation|position|role|title|designation|name of|s\.? ?no)/i;
const NAMED_DESCRIPTION_PATTERN = /^([\p{Lu}\d][^:\t]{1,60}?)(?::| [–—-]) (.+)$/u;
const JOB_SENTENCE_PATTERN =
  /^(?:(?:currently|presently) )?work(?:ed|ing) as (?:an? )?(.{2,60}?) (?:at|in|with|for) (.{2,80}?),? ((?:from|since) .{4,50}?)\.?$/i;
const SUBHEADING_PATTERN =
  /^(?:earl(?:y|ier)|previous|prior) (?:career|employment|experience|roles|positions):$/i;
const MIN_COLUMN_COUNT = 3;
const MAX_NAME_WORD_COUNT = 7;

function isTableHeaderRow({ text }: Paragraph): boolean {
  const cells = text.split('\t');
  return (
    cells.length >= MIN_COLUMN_COUNT &&
    cells.every((cell) => COLUMN_LABEL_PATTERN.test(cell) && !/\d/.test(cell))
  );
}

/** Splits "Railwatch: Tracks live train delays." into a name and its description. */
function splitNamedDescription(paragraph: Paragraph): Paragraph[] {
  const { text, left, size } = paragraph;
  const [, name = '', description = ''] = NAMED_DESCRIPTION_PATTERN.exec(text) ?? [];
  const isLabel = DESCRIPTION_LABEL_PATTERN.test(name) || FIELD_LABEL_PATTERN.test(text);
  if (
    !name ||
    isLabel ||
    isProse(name) ||
    splitAtWhitespace(name).length > MAX_NAME_WORD_COUNT ||
    !isProse(description) ||
    description.includes('\t')
  ) {
    return [paragraph];
  }
  return [
    { ...paragraph, text: name, leadLength: 0 },
    {
      ...paragraph,
      text: description,
      leadLength: 0,
      isListItem: true,
      left: left + size,
      face: '',
    },
  ];
}

/** Turns "Worked as a Clerk in Acme from 2016 to 2019." into a header. */
function convertJobSentence(paragraph: Paragraph): Paragraph {
  const [, title, org, dates = ''] = JOB_SENTENCE_PATTERN.exec(paragraph.text) ?? [];
  return isDateText(dates)
    ? { ...paragraph, text: `Title: ${title}\tEmployer: ${org}\t${dates}`, leadLength: 0 }
    : paragraph;
}

/** Removes the header row of a table and a bare "Earlier roles:", and gives one-line jobs and projects a header. */
export function prepareParagraphs(
  paragraphs: readonly Paragraph[],
  type: DetailSectionType,
): Paragraph[] {
  const [first] = paragraphs;
  const isTopLevel = ({ isListItem, left }: Paragraph): boolean =>
    isListItem === first?.isListItem && left <= first.left + 1;
  const rows = paragraphs.filter(
    (paragraph) => !isTableHeaderRow(paragraph) && !SUBHEADING_PATTERN.test(paragraph.text),
  );
  if (type === 'experience')
    return rows.map((row) => (isTopLevel(row) ? convertJobSentence(row) : row));
  if (type === 'projects')
    return rows.flatMap((row) => (isTopLevel(row) ? splitNamedDescription(row) : [row]));
  return rows;
}
