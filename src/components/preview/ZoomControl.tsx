import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Touchable } from '@/components/common';
import { RADII, TOUCH_TARGET_SIZE } from '@/constants/designTokens';

import {
  DEFAULT_ZOOM_PERCENT,
  getNextZoom,
  getPreviousZoom,
  MAX_ZOOM_PERCENT,
  MIN_ZOOM_PERCENT,
} from './previewZoom';
import type { PagePreview } from './usePagePreview';

export function ZoomControl({
  preview: { zoomPercent, setZoom },
}: {
  preview: PagePreview;
}): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        size={20}
        label="Zoom out"
        disabled={zoomPercent <= MIN_ZOOM_PERCENT}
        onPress={() => setZoom(getPreviousZoom(zoomPercent))}
      />
      <Touchable
        aria-label={`${zoomPercent}%, reset zoom`}
        onPress={() => setZoom(DEFAULT_ZOOM_PERCENT)}
        style={styles.value}
      >
        <AppText variant="chip" maxFontSizeMultiplier={1.5}>{`${zoomPercent}%`}</AppText>
      </Touchable>
      <IconButton
        icon="plus"
        size={20}
        label="Zoom in"
        disabled={zoomPercent >= MAX_ZOOM_PERCENT}
        onPress={() => setZoom(getNextZoom(zoomPercent))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  value: {
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
