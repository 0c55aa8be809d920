import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Screen, ScreenScroll, type IconName } from '@/components/common';
import { SPACING } from '@/constants/designTokens';

const TOPICS: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'cellphone-lock',
    title: 'Your data stays on this device',
    text: 'Resumes, jobs and reports are stored on this device. Importing, scoring, matching and the offline writers run here too. ClearVitae has no advertising and no tracking.',
  },
  {
    icon: 'export-variant',
    title: 'Files you share',
    text: 'An export or a backup goes only where you send it. A backup isn’t encrypted, so keep it somewhere private.',
  },
  {
    icon: 'auto-fix',
    title: 'AI, only if you set it up',
    text: 'Text goes to your own AI endpoint only when you tap an AI action, and you see it before the first send. Your contact details are left out. Your key is never in a backup or in sync.',
  },
  {
    icon: 'cloud-sync-outline',
    title: 'Sync, only if you sign in',
    text: 'With an account, your email address and a copy of your resumes, jobs, reports, saved documents, theme and accent are stored with Google Firebase. No other user can read them.',
  },
  {
    icon: 'trash-can-outline',
    title: 'Deleting your data',
    text: '“Delete all data” in Settings clears this device. “Delete cloud data” and “Delete account” in Account remove what’s stored online.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" fallbackHref="/settings">
      <ScreenScroll>
        {TOPICS.map(({ icon, title, text }) => (
          <Card key={title}>
            <View style={styles.titleRow}>
              <Icon name={icon} size={20} tone="primary" />
              <AppText variant="title" headingLevel={2} style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText tone="neutral">{text}</AppText>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
