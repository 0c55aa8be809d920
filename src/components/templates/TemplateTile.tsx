import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { BRAND_COLORS } from '@/constants/palettes';
import { getTemplateThumbnail } from '@/data/templates/thumbnails';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Template } from '@/types/template.types';

import { getTemplateBadgeLabel, TemplateBadge } from './TemplateBadge';

export const TILE_GAP = SPACING.md;

interface TemplateTileProps {
  template: Template;
  isSelected: boolean;
  /** Puts the badge under the family, where the two would not fit on one line in every tile. */
  hasStackedDetails: boolean;
  onPress: (template: Template) => void;
}

export const TemplateTile = memo(function TemplateTile({
  template,
  isSelected,
  hasStackedDetails,
  onPress,
}: TemplateTileProps): ReactElement {
  const { colors } = useVitaeTheme();
  const label = [
    template.name,
    template.family,
    getTemplateBadgeLabel(template.atsSafe),
    ...(isSelected ? ['selected'] : []),
  ].join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPress(template)} style={styles.tile}>
      <View style={styles.page}>
        <Image
          aria-hidden
          alt=""
          source={getTemplateThumbnail(template.id)}
          fadeDuration={0}
          style={styles.thumbnail}
        />
        <View
          style={[
            styles.border,
            isSelected && styles.selectedBorder,
            { borderColor: isSelected ? colors.primary : colors.outlineVariant },
          ]}
        />
        {isSelected && (
          <View style={[styles.checkMark, { backgroundColor: colors.primary }]}>
            <Icon name="check" size={18} color={colors.onPrimary} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={1}>
          {template.name}
        </AppText>
        <View style={hasStackedDetails ? styles.stackedDetails : styles.details}>
          <AppText variant="caption" tone="neutral">
            {template.family}
          </AppText>
          <TemplateBadge isAtsSafe={template.atsSafe} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { padding: TILE_GAP / 2, borderRadius: RADII.card },
  page: {
    aspectRatio: 173 / 220,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: BRAND_COLORS.paper,
  },
  thumbnail: { position: 'absolute', width: '100%', height: `${(100 * Math.SQRT2 * 173) / 220}%` },
  border: { flex: 1, borderWidth: 1, borderRadius: RADII.control },
  selectedBorder: { borderWidth: 2 },
  checkMark: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.full,
  },
  caption: { paddingTop: 6, paddingHorizontal: 2 },
  stackedDetails: { alignItems: 'flex-start', gap: SPACING.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
