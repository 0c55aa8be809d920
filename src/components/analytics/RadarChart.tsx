import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Text, TSpan } from 'react-native-svg';

import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

const WIDTH = 324;
const HEIGHT = 180;
const RADIUS = 64;
const LABEL_DISTANCE = 1.16;
const GRID_FRACTIONS = [0.25, 0.5, 0.75, 1];

export interface RadarAxis {
  label: string;
  /** From 0 to 100. */
  value: number;
}

/** The point at `fraction` of the radius on axis `index`. Axis 0 points up. */
function getPoint(index: number, axisCount: number, fraction: number): { x: number; y: number } {
  const angle = (2 * Math.PI * index) / axisCount;
  return { x: RADIUS * fraction * Math.sin(angle), y: -RADIUS * fraction * Math.cos(angle) };
}

function formatPolygon(fractions: readonly number[]): string {
  return fractions
    .map((fraction, index) => getPoint(index, fractions.length, fraction))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

function getTextAnchor(x: number): 'start' | 'middle' | 'end' {
  if (Math.abs(x) < 1) return 'middle';
  return x > 0 ? 'start' : 'end';
}

export function RadarChart({ axes }: { axes: readonly RadarAxis[] }): ReactElement {
  const { colors } = useVitaeTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY.chart;
  const description = axes.map(({ label, value }) => `${label} ${value}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Scores out of 100: ${description}`}
      style={styles.chart}
    >
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        {GRID_FRACTIONS.map((fraction) => (
          <Polygon
            key={fraction}
            points={formatPolygon(axes.map(() => fraction))}
            fill="none"
            stroke={colors.outlineVariant}
          />
        ))}
        {axes.map(({ label }, index) => {
          const { x, y } = getPoint(index, axes.length, 1);
          return <Line key={label} x1={0} y1={0} x2={x} y2={y} stroke={colors.outlineVariant} />;
        })}
        <Polygon
          points={formatPolygon(axes.map(({ value }) => value / 100))}
          fill={colors.primary}
          fillOpacity={0.14}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {axes.map(({ label, value }, index) => {
          const { x, y } = getPoint(index, axes.length, value / 100);
          return <Circle key={label} cx={x} cy={y} r={3} fill={colors.primary} />;
        })}
        {axes.map(({ label, value }, index) => {
          const { x, y } = getPoint(index, axes.length, LABEL_DISTANCE);
          return (
            <Text
              key={label}
              x={x}
              y={y + fontSize / 3}
              textAnchor={getTextAnchor(x)}
              fontFamily={fontFamily}
              fontSize={fontSize}
              fill={colors.onSurfaceVariant}
            >
              {`${label}\u00a0`}
              <TSpan fontFamily={FONT_FAMILIES.bold} fill={colors.onSurface}>
                {value}
              </TSpan>
            </Text>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', maxWidth: 380, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
