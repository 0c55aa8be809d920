import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone, VitaeTheme } from '@/config/theme';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

export type TextTone = Tone | 'default';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** `neutral` is secondary text and `primary` the accent. */
  tone?: TextTone;
  weight?: keyof typeof FONT_FAMILIES;
  /** Makes the text a heading for screen readers. The screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function getTextColor({ colors, tones }: VitaeTheme, tone: TextTone): string {
  if (tone === 'default') return colors.onSurface;
  return tone === 'primary' ? colors.primary : tones[tone].text;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  weight,
  headingLevel,
  style,
  ...props
}: AppTextProps): ReactElement {
  const color = getTextColor(useVitaeTheme(), tone);
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <Text
      {...headingProps}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
