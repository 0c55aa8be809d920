import { produce } from 'immer';

import { FAMILY_SAMPLES } from '@/data/templates/samples';
import { isDetailSection } from '@/domain/editing/resumeSections';
import { MAX_TEXT_SIZE_PT } from '@/domain/templates/resumeStyles';
import { SPACINGS, type ResumeContent, type ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import type { BrowserRenderer } from './BrowserRenderer';

const MIN_BULLET_COUNT = 2;
const MIN_SECTION_COUNT = 5;
const SIZE_INCREMENTS = [1, 0.5, 0];

/** Removes the last of many sections, or else a bullet from the last of the longest entries. */
function shortenSample(sample: ResumeContent, { singleColumn }: Template): ResumeContent {
  return produce(sample, (draft) => {
    const longestEntry = draft.sections
      .filter(isDetailSection)
      .flatMap((section) => section.entries)
      .reduce((longest, entry) =>
        entry.bullets.length >= longest.bullets.length ? entry : longest,
      );
    const hasSpareSection = singleColumn && draft.sections.length > MIN_SECTION_COUNT;
    if (hasSpareSection || longestEntry.bullets.length <= MIN_BULLET_COUNT) draft.sections.pop();
    else longestEntry.bullets.pop();
  });
}

/** Skill levels suit only the templates that give them a column. */
function getSample({ family, traits }: Template): ResumeContent {
  if (traits.skills === 'levelBars') return FAMILY_SAMPLES[family];
  return produce(FAMILY_SAMPLES[family], (draft) => {
    for (const section of draft.sections) {
      if (section.type === 'skills') section.entries.forEach((skill) => delete skill.level);
    }
  });
}

/** The template's default style and slightly roomier ones, from the roomiest down. */
function listStyles({ defaultStyle }: Template): ResumeStyle[] {
  const spacingIndex = SPACINGS.indexOf(defaultStyle.spacing);
  return SPACINGS.slice(spacingIndex, spacingIndex + 2)
    .reverse()
    .flatMap((spacing) =>
      SIZE_INCREMENTS.map((increment) => ({
        ...defaultStyle,
        spacing,
        sizePt: Math.min(MAX_TEXT_SIZE_PT, defaultStyle.sizePt + increment),
      })),
    );
}

/** Sizes the sample of the template's family to fill one page, and leaves `renderer` showing it. */
export async function fitSampleToPage(
  renderer: BrowserRenderer,
  template: Template,
): Promise<{ sample: ResumeContent; style: ResumeStyle }> {
  for (let sample = getSample(template); ; sample = shortenSample(sample, template)) {
    for (const style of listStyles(template)) {
      if ((await renderer.renderPreview(sample, template, style)) === 1) return { sample, style };
    }
  }
}
