import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/palettes';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={BRAND_COLORS.violet} />
      <G fill="none" strokeWidth={9} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M54 23H41a18 18 0 0 0-18 18v14a18 18 0 0 0 18 18h21" stroke={BRAND_COLORS.paper} />
        <Path d="M40 46 52 57.5 73 31" stroke={BRAND_COLORS.teal} />
      </G>
    </Svg>
  );
}
