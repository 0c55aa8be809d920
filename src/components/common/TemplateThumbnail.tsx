import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { RADII } from '@/constants/designTokens';
import { BRAND_COLORS } from '@/constants/palettes';
import { getTemplateThumbnail } from '@/data/templates/thumbnails';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

const PAGE_ASPECT_RATIO = Math.SQRT2;

/** A small, decorative picture of a template's whole page. */
export function TemplateThumbnail({
  templateId,
  width,
}: {
  templateId: string;
  width: number;
}): ReactElement {
  const { colors } = useVitaeTheme();
  const size = { width, height: Math.round(width * PAGE_ASPECT_RATIO) };
  return (
    <Image
      aria-hidden
      alt=""
      source={getTemplateThumbnail(templateId)}
      style={[styles.page, size, { borderColor: colors.outlineVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1, borderRadius: RADII.thumbnail, backgroundColor: BRAND_COLORS.paper },
});
