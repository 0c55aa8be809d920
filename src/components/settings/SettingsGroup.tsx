import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <AppText
        variant="caption"
        weight="semibold"
        tone="neutral"
        headingLevel={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <Card isFlush>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { paddingHorizontal: SPACING.xs },
});
