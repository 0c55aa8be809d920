import { parseSkill, type Skill } from '@/domain/parsing/skills/parseSkill';
import { splitSkillList } from '@/domain/parsing/splitSkillList';
import type { SkillSectionType } from '@/types/resume.types';

const GROUP_LABEL_PATTERN = /^([^:,]{1,45}): (.+)$/;

/**
 * Interprets the change of the skill input from `previousText` to `text`. Returns the text to add
 * after Enter, a final comma outside brackets or the paste of a list, and otherwise `undefined`.
 * A comma does not complete the skills of a group, since those after it belong to the group too.
 */
export function findCompletedSkillText(previousText: string, text: string): string | undefined {
  if (text.includes('\n')) return text.replace('\n', '') === previousText ? previousText : text;
  if (text.lastIndexOf('(') > text.lastIndexOf(')')) return undefined;
  const isPastedList =
    text.length > previousText.length + 1 &&
    splitSkillList(text).length > 1 &&
    !GROUP_LABEL_PATTERN.test(previousText);
  const endsWithSeparator = /[,;]$/.test(text) && !GROUP_LABEL_PATTERN.test(text);
  return isPastedList || endsWithSeparator ? text : undefined;
}

/** Reads "SQL, Python (Advanced)". In a skills section, "Databases: SQL, Redis" names a group. */
export function parseSkillInput(text: string, type: SkillSectionType): Skill[] {
  return text.split(/[\r\n]+/).flatMap((line) => {
    const [, group = '', list = ''] = GROUP_LABEL_PATTERN.exec(line) ?? [];
    const items = splitSkillList(list);
    if (type === 'skills' && items.length > 1) {
      return items.map((item) => ({
        ...parseSkill(item, type),
        group: splitSkillList(group).join(' '),
      }));
    }
    return splitSkillList(line).map((item) => parseSkill(item, type));
  });
}
