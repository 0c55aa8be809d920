import type { LayoutSkill, LayoutSkillGroup } from '@/types/layout.types';
import type { TemplateTraits } from '@/types/template.types';

import { joinWithSeparator, renderElement, renderText } from './renderText';

/** The first match decides. A level that matches none is printed without a bar. */
const LEVEL_PERCENTAGES: [RegExp, number][] = [
  [/\b(?:beginner|basic|elementary|novice|limited|a1|a2)\b/i, 30],
  [/\b(?:intermediate|conversational|b1|b2)\b/i, 60],
  [/\b(?:advanced|fluent|proficient|professional|c1)\b/i, 82],
  [/\b(?:expert|native|bilingual|c2)\b/i, 100],
];

function renderListItem({ name, level }: LayoutSkill, hasBar: boolean): string {
  const percentage = hasBar && LEVEL_PERCENTAGES.find(([pattern]) => pattern.test(level))?.[1];
  const bar = percentage
    ? `<div class="level-bar"><div style="width:${percentage}%"></div></div>`
    : '';
  const levelHtml = renderElement('span', 'meta', renderText(level));
  return `<div class="skill-item"><p><span>${renderText(name)}</span> ${levelHtml}</p>${bar}</div>`;
}

function renderInlineSkills(skills: LayoutSkill[], traits: TemplateTraits): string {
  const renderSkill = (text: string): string => renderElement('span', 'skill', renderText(text));
  if (traits.skills === 'commas') {
    const lastIndex = skills.length - 1;
    return skills
      .map(({ text }, index) => renderSkill(index < lastIndex ? `${text},` : text))
      .join(' ');
  }
  const items = skills.map((skill) => renderSkill(skill.text));
  // A parser cannot see the outline of a chip, so single-column templates keep the separator.
  return traits.skills === 'chips' && traits.sidebar
    ? items.join(' ')
    : joinWithSeparator(items, traits.separator);
}

/** Returns blocks between which a page may break. */
export function renderSkillBlocks(
  { label, skills }: LayoutSkillGroup,
  traits: TemplateTraits,
  isInSidebar: boolean,
): string[] {
  const labelHtml = renderElement(
    'b',
    'skill-label',
    renderText(label && !isInSidebar ? `${label}:` : label),
  );
  if (traits.skills !== 'list' && traits.skills !== 'levelBars') {
    return [`<p class="skill-group">${labelHtml} ${renderInlineSkills(skills, traits)}</p>`];
  }
  const [firstItem, ...otherItems] = skills.map((skill) =>
    renderListItem(skill, traits.skills === 'levelBars'),
  );
  return [`<div class="skill-group keep">${labelHtml}${firstItem}</div>`, ...otherItems];
}
