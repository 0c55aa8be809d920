import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { MIN_TALL_WINDOW_HEIGHT } from '@/components/common';
import { BRAND_COLORS, NEUTRAL_COLORS } from '@/constants/palettes';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

/** The y and width of each line of text on the page. */
const TEXT_LINES = [
  [96, 82],
  [107, 66],
  [138, 82],
  [149, 58],
  [160, 46],
] as const;

export function EmptyLibraryIllustration(): ReactElement {
  const { colors } = useVitaeTheme();
  const scale = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 0.5 : 1;
  const lineColor = NEUTRAL_COLORS.light.outlineVariant;
  return (
    <Svg width={260 * scale} height={220 * scale} viewBox="0 0 260 220">
      <Circle cx={130} cy={110} r={104} fill={colors.primaryContainer} />
      <Rect
        x={46}
        y={40}
        width={110}
        height={148}
        rx={10}
        fill={colors.primary}
        opacity={0.3}
        transform="rotate(-9 101 114)"
      />
      <Rect
        x={73}
        y={24}
        width={120}
        height={162}
        rx={10}
        fill={BRAND_COLORS.paper}
        stroke={lineColor}
      />
      <Rect x={89} y={43} width={56} height={9} rx={4.5} fill={BRAND_COLORS.ink} />
      <Rect x={89} y={59} width={36} height={5} rx={2.5} fill={colors.primary} />
      <G fill={colors.primary} opacity={0.45}>
        <Rect x={89} y={82} width={26} height={5} rx={2.5} />
        <Rect x={89} y={124} width={26} height={5} rx={2.5} />
      </G>
      {TEXT_LINES.map(([y, width]) => (
        <Rect key={y} x={89} y={y} width={width} height={5} rx={2.5} fill={lineColor} />
      ))}
      <Circle cx={191} cy={162} r={37} fill={colors.surface} stroke={colors.outlineVariant} />
      <G fill="none" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={191} cy={162} r={25} stroke={colors.primaryContainer} />
        <Path d="M191 137a25 25 0 1 1-22.6 14.4" stroke={colors.primary} />
        <Path d="m181 162 7 7 13-15" stroke={colors.primary} strokeWidth={5} />
      </G>
      <Path d="M215 33q2 13 15 15-13 2-15 15-2-13-15-15 13-2 15-15z" fill={BRAND_COLORS.teal} />
    </Svg>
  );
}
