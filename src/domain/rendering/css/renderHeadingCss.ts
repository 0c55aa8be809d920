import type { TemplateTraits } from '@/types/template.types';

import type { Design } from '../createDesign';
import { CAPITALS, declareDoubleRule, declareFontSize, declareRule } from './cssHelpers';

const ACCENT = 'var(--accent)';
const RULE = 'var(--rule)';
const FILLED = `color:var(--on-accent);background:${ACCENT}`;
const LABEL = 'display:inline-block;vertical-align:top';

function renderRuleBelow(declarations: string): string {
  return `.heading::after{${declarations};margin-top:3px}`;
}

const DECORATION_RULES: Record<TemplateTraits['heading'], string> = {
  plain: '',
  ruleBelow: renderRuleBelow(declareRule(1, RULE)),
  thickRuleBelow: renderRuleBelow(declareRule(2, ACCENT)),
  doubleRuleBelow: renderRuleBelow(declareDoubleRule(3, RULE)),
  dottedRuleBelow: renderRuleBelow(
    `${declareRule(2, 'none')};box-sizing:border-box;border-top:2px dotted ${RULE}`,
  ),
  twoToneRuleBelow: renderRuleBelow(`${declareRule(2, RULE)};border-left:44px solid ${ACCENT}`),
  shortRuleBelow: renderRuleBelow(`${declareRule(2, ACCENT)};width:30px`),
  ruleAbove: `.heading::before{${declareRule(1, RULE)};margin-bottom:8px}`,
  ruleBeside: `.heading{display:flex;align-items:center;gap:12px}.heading::after{${declareRule(1, RULE)};flex:1}`,
  betweenRules: `.heading::before{${declareRule(1, RULE)};margin-bottom:3px}${renderRuleBelow(declareRule(1, RULE))}`,
  accentBar: `.heading{border-left:4px solid ${ACCENT};padding-left:9px}`,
  marker: `.heading{display:flex;align-items:center;gap:8px}.heading::before{${declareRule(9, ACCENT)};flex:none;width:9px}`,
  highlight: `.heading>span{${LABEL};padding:0 8px 0 0}.heading>span::after{${declareRule(8, 'var(--highlight)')};margin:-8px -8px 0 0}`,
  tintBand: '.heading{padding:3px 9px;border-radius:2px;background:var(--tint)}',
  edgedTintBand: `.heading{padding:3px 9px;border-left:4px solid ${ACCENT};background:var(--tint)}`,
  solidBand: `.heading{padding:2px 9px;${FILLED}}`,
  pill: `.heading>span{${LABEL};padding:3px 13px;border-radius:14px;${FILLED}}`,
  tab: `.heading>span{${LABEL};padding:3px 11px 2px;border-radius:4px 4px 0 0;${FILLED}}.heading::after{${declareRule(1, ACCENT)}}`,
};

function declareText({ traits, fontSize }: Design): string {
  switch (traits.headingText) {
    case 'capitals':
      return `${declareFontSize(fontSize * 0.98, 1.3)};font-weight:700;${CAPITALS}`;
    case 'title':
      return `${declareFontSize(fontSize * 1.12, 1.25)};font-weight:700`;
    case 'large':
      return `${declareFontSize(fontSize * 1.3, 1.25)};font-weight:700`;
    case 'italic':
      return `${declareFontSize(fontSize * 1.42, 1.2)};font-style:italic`;
  }
}

function renderAlignmentCss({ traits }: Design): string {
  if (traits.headingAlign === 'left') return '';
  const leadingRule =
    traits.heading === 'ruleBeside' ? `.heading::before{${declareRule(1, RULE)};flex:1}` : '';
  return `.heading{text-align:center}.heading::after{margin-inline:auto}${leadingRule}`;
}

export function renderHeadingCss(design: Design): string {
  const { traits, scaleGap } = design;
  return `
.heading{${declareText(design)};color:${traits.headingColor === 'accent' ? ACCENT : 'var(--text)'};margin-bottom:${scaleGap(8)}px}
${DECORATION_RULES[traits.heading]}
${renderAlignmentCss(design)}`;
}
