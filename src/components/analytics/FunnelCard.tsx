import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { AppText, Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { formatRate, FUNNEL_STAGES, type Funnel } from '@/domain/analytics/calculateFunnel';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { formatCount } from '@/utils/formatCount';

const BAND_HEIGHT = 64;
const MIN_BAND_HEIGHT = 2;
/** Four labels share the card's width. */
const MAX_LABEL_FONT_SCALE = 1.3;

export function FunnelCard({ funnel }: { funnel: Funnel }): ReactElement {
  return (
    <Card
      title="Funnel"
      accessory={
        <AppText variant="caption" tone="neutral">
          Jobs that reached each stage
        </AppText>
      }
    >
      <View style={styles.stages}>
        {FUNNEL_STAGES.map((stage, index) => (
          <FunnelBand key={stage} funnel={funnel} stage={stage} index={index} />
        ))}
      </View>
    </Card>
  );
}

interface FunnelBandProps {
  funnel: Funnel;
  stage: keyof Funnel;
  index: number;
}

function FunnelBand({ funnel, stage, index }: FunnelBandProps): ReactElement {
  const { colors } = useVitaeTheme();
  const jobCount = funnel[stage];
  const previousStage = FUNNEL_STAGES[index - 1];
  const previousCount = previousStage ? funnel[previousStage] : 0;
  const nextCount = funnel[FUNNEL_STAGES[index + 1] ?? stage];
  const getTop = (count: number): number =>
    BAND_HEIGHT - Math.max(MIN_BAND_HEIGHT, (BAND_HEIGHT * count) / funnel.wishlist);
  const rate = previousCount > 0 ? formatRate(jobCount, previousCount) : '';
  const countLabel = `${STAGE_LABELS[stage]}: ${formatCount(jobCount, 'job')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={
        rate ? `${countLabel}, ${rate} of the ${previousCount} in the stage before` : countLabel
      }
      style={styles.stage}
    >
      <AppText variant="headline" maxFontSizeMultiplier={1.4}>
        {jobCount}
      </AppText>
      <AppText
        variant="caption"
        tone="neutral"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {STAGE_LABELS[stage]}
      </AppText>
      <Svg
        width="100%"
        height={BAND_HEIGHT}
        viewBox={`0 0 1 ${BAND_HEIGHT}`}
        preserveAspectRatio="none"
        style={styles.band}
      >
        <Polygon
          points={`0,${getTop(jobCount)} 1,${getTop(nextCount)} 1,${BAND_HEIGHT} 0,${BAND_HEIGHT}`}
          fill={colors.primary}
          fillOpacity={(index + 1) / FUNNEL_STAGES.length}
        />
      </Svg>
      {rate !== '' && (
        <>
          <AppText
            variant="chart"
            weight="semibold"
            tone="primary"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.rate}
          >
            {rate}
          </AppText>
          <AppText
            variant="chart"
            tone="neutral"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >{`${jobCount} of ${previousCount}`}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: SPACING.xs },
  stage: { flex: 1 },
  band: { marginTop: SPACING.sm },
  rate: { marginTop: SPACING.xs },
});
