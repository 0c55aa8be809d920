import { removeListMarker } from './lines/listMarkers';
import { splitOutsideBrackets } from './textShape';

const SKILL_SEPARATOR_PATTERN = /,(?!\d{3})|[;|•·∙⋅◦▪●◆♦\t\n]|\s[/~]\s/g;

/** Splits at commas, semicolons, pipes, bullets and line breaks, but not inside brackets or "UI/UX". */
export function splitSkillList(text: string): string[] {
  return splitOutsideBrackets(text, SKILL_SEPARATOR_PATTERN)
    .map((item) =>
      removeListMarker(item)
        .replace(/^(?:and|&) /, '')
        .replace(/(\S{2})\.$/, '$1')
        .trim(),
    )
    .filter(Boolean);
}
