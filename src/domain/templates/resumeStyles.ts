import { getTemplate } from '@/data/templates';
import { hexColorSchema } from '@/types/common.types';
import type { Resume, ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

export const MIN_TEXT_SIZE_PT = 9;
export const MAX_TEXT_SIZE_PT = 12;
export const TEXT_SIZE_STEP_PT = 0.5;

export type ResumeAppearance = Pick<Resume, 'templateId' | 'style'>;

/** Adds `stepCount` steps, which may be negative, and stays within the allowed sizes. */
export function stepTextSize(sizePt: number, stepCount: number): number {
  const size = (Math.round(sizePt / TEXT_SIZE_STEP_PT) + stepCount) * TEXT_SIZE_STEP_PT;
  return Math.min(MAX_TEXT_SIZE_PT, Math.max(MIN_TEXT_SIZE_PT, size));
}

/** The template's own style, on the resume's paper. */
export function getDefaultStyle({ templateId, style }: ResumeAppearance): ResumeStyle {
  return { ...style, ...getTemplate(templateId).defaultStyle };
}

/** Keeps each setting that the user changed. The others take the defaults of `template`. */
export function switchTemplate(
  { templateId, style }: ResumeAppearance,
  template: Template,
): ResumeAppearance {
  const previousDefaults = getTemplate(templateId).defaultStyle;
  const chooseSetting = <Key extends keyof Template['defaultStyle']>(
    key: Key,
  ): Template['defaultStyle'][Key] =>
    style[key] === previousDefaults[key] ? template.defaultStyle[key] : style[key];
  return {
    templateId: template.id,
    style: {
      ...style,
      accent: chooseSetting('accent'),
      font: chooseSetting('font'),
      sizePt: chooseSetting('sizePt'),
      spacing: chooseSetting('spacing'),
    },
  };
}

/** Reads a colour of 3 or 6 hex digits, with or without "#", as "#RRGGBB". */
export function parseHexColor(text: string): string | null {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  const color = `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  return hexColorSchema.safeParse(color).success ? color : null;
}
