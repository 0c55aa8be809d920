import type { DetailSectionType } from '@/types/resume.types';

import { type Paragraph, type TextStyle, hasSameStyle } from '../documentLine';
import { hasHeaderDate } from './hasHeaderDate';
import { isProse } from './isProse';

/** What the first entry of a section shows about the layout of the others. */
export interface SectionShape {
  type: DetailSectionType;
  /** The style of the first paragraph, when descriptions have another. */
  leadStyle: TextStyle | null;
  /** The section is a list, whose top-level items name the entries. */
  isList: boolean;
  headerLeft: number;
  /** The index of the first entry's dated paragraph, or -1. */
  dateIndex: number;
}

const MAX_HEADER_PARAGRAPH_COUNT = 4;

/** True for sections whose entries are a role at an organisation. */
export function hasPositions(type: DetailSectionType): boolean {
  return type === 'experience' || type === 'volunteering';
}

/** True for sections whose two names, title and organisation, come in either order. */
export function hasReversibleNames(type: DetailSectionType): boolean {
  return hasPositions(type) || type === 'education';
}

export function describeSection(
  paragraphs: readonly Paragraph[],
  first: Paragraph,
  type: DetailSectionType,
): SectionShape {
  const isDescription = ({ isListItem, text }: Paragraph): boolean =>
    isListItem ? !first.isListItem : isProse(text) && (hasPositions(type) || text.endsWith('.'));
  const others = paragraphs.slice(1);
  const sameStyled = others.filter((paragraph) => hasSameStyle(paragraph, first));
  const isDistinct =
    sameStyled.length < others.length &&
    !sameStyled.some((paragraph) => paragraph.leadLength === 0 && isDescription(paragraph));
  return {
    type,
    leadStyle: isDistinct ? first : null,
    isList: first.isListItem,
    headerLeft: first.left,
    dateIndex: paragraphs
      .slice(0, MAX_HEADER_PARAGRAPH_COUNT)
      .findIndex(({ text }) => hasHeaderDate(text)),
  };
}

export function hasLeadStyle(paragraph: Paragraph, shape: SectionShape): boolean {
  return shape.leadStyle !== null && hasSameStyle(paragraph, shape.leadStyle);
}
