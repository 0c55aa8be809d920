import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { getTextColor, type TextTone } from './AppText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 24, tone = 'neutral', color }: IconProps): ReactElement {
  const theme = useVitaeTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? getTextColor(theme, tone)}
      selectable={false}
      aria-hidden
    />
  );
}
