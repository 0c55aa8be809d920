import type { Paragraph } from '../documentLine';
import { splitSkillList } from '../splitSkillList';
import { collapseSpaces, isConnector, splitAtWhitespace, trimSeparators } from '../textShape';
import { isLevel, isSpokenLanguage } from './parseSkill';

export interface SkillLine {
  /** The label before the items, such as "Databases". Empty when there is none. */
  label: string;
  items: string[];
}

const SENTENCE_START_PATTERN =
  /^(?:also|i|able|ability|proficient|experienced?|familiar|skilled|knowledge|strong|excellent|good|solid|comfortable|capable|proven|extensive)\b/i;
const MIN_SENTENCE_WORD_COUNT = 7;
const MAX_ITEM_LENGTH = 300;
const RATED_LIST_PATTERN = /^([\p{L} ]{4,30}?) (?:in|with) (.+)$/u;

/** A sentence is one skill; its commas do not separate a list. */
export function isSkillSentence(text: string): boolean {
  if (/[|•·;\t]/.test(text)) return false;
  const [firstItem = ''] = splitSkillList(text.slice(0, MAX_ITEM_LENGTH));
  const words = splitAtWhitespace(firstItem);
  return (
    /, (?:with|such as|including|able to|which|especially) /.test(text) ||
    (SENTENCE_START_PATTERN.test(text) && words.length >= 3 && words.some(isConnector)) ||
    (words.length >= MIN_SENTENCE_WORD_COUNT && !firstItem.includes('('))
  );
}

/** True for a label and a list in two cells. */
export function isSkillTableRow({ text }: Paragraph): boolean {
  const [label = '', list = '', thirdCell] = text.split('\t');
  return thirdCell === undefined && !label.includes(',') && splitSkillList(list).length > 1;
}

/** A label ends at a colon, a table cell, a dash before a list, or a change of typeface. */
function findLabel({ text, leadLength }: Paragraph, isTable: boolean): string {
  const [firstCell = '', secondCell, thirdCell] = text.split('\t');
  const colonLabel = /^[^:\t(]{1,45}(?=:(?:\s|$))/.exec(text)?.[0];
  if (colonLabel) return colonLabel;
  if (isTable && secondCell && !thirdCell && !firstCell.includes(',')) return firstCell;
  const dashLabel = /^[^,()\t]{1,35}(?= [–—-] ([^,]+),)/.exec(text);
  if (dashLabel && !isLevel(dashLabel[1] ?? '') && !isSpokenLanguage(dashLabel[0]))
    return dashLabel[0];
  const isLeadLabel =
    leadLength > 0 && !/[,·•|(]/.test(text.slice(0, leadLength + 2)) && /[,·•|]/.test(text);
  return isLeadLabel && !isSpokenLanguage(text.slice(0, leadLength))
    ? text.slice(0, leadLength)
    : '';
}

export function splitSkillLine(paragraph: Paragraph, isTable: boolean): SkillLine {
  const label = findLabel(paragraph, isTable);
  const listText = trimSeparators(paragraph.text.slice(label.length));
  // In "French: fluent" and "SQL: advanced" the label is the skill.
  if (isSpokenLanguage(label) && listText.includes(':'))
    return { label: '', items: splitSkillList(paragraph.text.replace(/:\t/g, ': ')) };
  if (label && listText && (isLevel(listText) || isSpokenLanguage(label)))
    return { label: '', items: [collapseSpaces(`${label}: ${listText}`)] };
  const [, level = '', ratedList = ''] = RATED_LIST_PATTERN.exec(listText) ?? [];
  if (
    isLevel(level) &&
    (label || isSpokenLanguage(ratedList)) &&
    !/[;(]|, \S+ (?:in|with) /.test(ratedList)
  ) {
    return {
      label,
      items: splitSkillList(ratedList.replace(/ and /g, ', ')).map((item) => `${item} (${level})`),
    };
  }
  return {
    label,
    items:
      isSkillSentence(listText) && !(label && listText.includes(','))
        ? [listText]
        : splitSkillList(listText),
  };
}
