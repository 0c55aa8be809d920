import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useVitaeTheme } from '@/hooks/useVitaeTheme';

const BAR_HEIGHTS = [24, 42, 34, 68];

export function AnalyticsIllustration(): ReactElement {
  const { colors, tones } = useVitaeTheme();
  return (
    <Svg width={260} height={220} viewBox="0 0 260 220">
      <Circle cx={130} cy={112} r={100} fill={colors.primaryContainer} />
      <Rect
        x={46}
        y={46}
        width={168}
        height={132}
        rx={12}
        fill={colors.surface}
        stroke={colors.outlineVariant}
      />
      <Rect x={62} y={62} width={64} height={7} rx={3.5} fill={colors.onSurfaceVariant} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={62 + 36 * index}
          y={162 - height}
          width={28}
          height={height}
          rx={5}
          fill={colors.primary}
          fillOpacity={(index + 1) / BAR_HEIGHTS.length}
        />
      ))}
      <Circle cx={212} cy={54} r={22} fill={tones.teal.fill} />
      <Path
        d="M201 61l8-8 5 5 9-10m-8 0h8v8"
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
