import { parseSkill, type Skill } from '@/domain/parsing/skills/parseSkill';
import { splitSkillList } from '@/domain/parsing/splitSkillList';
import type { SkillSectionType } from '@/types/resume.types';

const GROUP_LABEL_PATTERN = /^([^:,]{1,45}): (.+)$/;

/** Whether `text` holds a separator outside brackets, so that typing on would start another skill. */
export function hasCompleteSkill(text: string): boolean {
  const hasOpenBracket = text.lastIndexOf('(') > text.lastIndexOf(')');
  if (text.includes('\n')) return true;
  return !hasOpenBracket && (/[,;]$/.test(text) || splitSkillList(text).length > 1);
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
