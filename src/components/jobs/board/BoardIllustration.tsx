import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Tone } from '@/config/theme';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

const CARDS: { transform: string; tone: Tone }[] = [
  { transform: 'translate(26 40)', tone: 'teal' },
  { transform: 'translate(52 92)', tone: 'blue' },
  { transform: 'translate(78 148) rotate(-4)', tone: 'green' },
];

/** Three job cards that advance toward an offer. */
export function BoardIllustration(): ReactElement {
  const { colors, tones } = useVitaeTheme();
  return (
    <Svg width={260} height={220} viewBox="0 0 260 220">
      <Circle cx={130} cy={112} r={100} fill={colors.primaryContainer} />
      {CARDS.map(({ transform, tone }) => (
        <G key={tone} transform={transform}>
          <Rect
            width={156}
            height={44}
            rx={10}
            fill={colors.surface}
            stroke={colors.outlineVariant}
          />
          <Rect x={10} y={10} width={4} height={24} rx={2} fill={tones[tone].fill} />
          <Rect x={24} y={12} width={78} height={7} rx={3.5} fill={colors.onSurfaceVariant} />
          <Rect x={24} y={26} width={50} height={6} rx={3} fill={colors.outlineVariant} />
          <Circle cx={134} cy={22} r={9} fill={tones[tone].container} />
        </G>
      ))}
      <Circle cx={218} cy={146} r={22} fill={colors.primary} />
      <Path
        d="M208 146l7 7 13-14"
        stroke={colors.onPrimary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
