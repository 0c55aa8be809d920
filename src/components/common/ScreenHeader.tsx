import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/designTokens';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { DocumentTitle } from './DocumentTitle';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** `none` is for a tab's screen, which has a large title. */
  navigation?: 'back' | 'close' | 'none';
  /** Where back leads when the screen was opened from a link. */
  fallbackHref?: Href;
  /** Replaces the default back behaviour. */
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation = 'back',
  fallbackHref,
  onBack,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack(fallbackHref);
  const { isWide, screenMargin } = useLayout();
  const isTab = navigation === 'none';
  const edgeMargin = isWide ? SPACING.md : SPACING.xs;

  return (
    <View
      style={[
        styles.header,
        isWide && styles.wideHeader,
        {
          paddingLeft: isTab ? screenMargin : edgeMargin,
          paddingRight: isWide ? screenMargin : edgeMargin,
        },
      ]}
    >
      <DocumentTitle title={title} />
      {!isTab && (
        <IconButton
          icon={navigation === 'back' ? 'arrow-left' : 'close'}
          label={navigation === 'back' ? 'Back' : 'Close'}
          tone="default"
          onPress={onBack ?? goBack}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <AppText
          variant={isTab ? 'headline' : 'titleLarge'}
          headingLevel={1}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.actions, isWide && styles.wideActions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  wideHeader: { minHeight: 72 },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  wideActions: { gap: SPACING.sm },
});
