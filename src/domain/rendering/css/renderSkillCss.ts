import type { Design } from '../createDesign';

function renderVariantCss({ traits, lineHeight, scaleGap }: Design): string {
  switch (traits.skills) {
    case 'commas':
    case 'separated':
      return '';
    case 'chips':
      return `.skill-group{line-height:${lineHeight + 6}px}
.skill{margin:2px 0;padding:1px 7px;line-height:${lineHeight}px;font-size:.94em;border-radius:4px;background:var(--tint)}
.skill-group>.separator{margin:0 -.1em}`;
    case 'list':
    case 'levelBars':
      return `.skill-item{break-inside:avoid;margin-top:${scaleGap(traits.skills === 'list' ? 2 : 5)}px}
.skill-item>p{display:flex;flex-wrap:wrap;justify-content:space-between;column-gap:8px}
.skill-item .meta{font-size:.9em}
.level-bar{margin-top:2px;border-radius:2px;background:var(--rule)}
.level-bar>div{height:4px;border-radius:2px;background:var(--accent)}`;
  }
}

/** A skill is an inline block, so it moves to the next line whole. */
export function renderSkillCss(design: Design): string {
  return `
.skill{display:inline-block;max-width:100%;vertical-align:top}
.section>.skill-group{margin-top:${design.scaleGap(3)}px}
${renderVariantCss(design)}`;
}
