import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton, ListRow, Touchable } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useStoreValue } from '@/hooks/useStores';

import { SYNC_APPEARANCE } from './syncAppearance';

const openAccount = (): void => router.navigate('/settings/account');

/** The signed-in email and the look of its sync status, or `null` for a guest. */
function useAccountSummary(): ({ email: string } & (typeof SYNC_APPEARANCE)['synced']) | null {
  const account = useStoreValue('accountStore', (state) => state.account);
  const status = useStoreValue('syncStore', (state) => state.status);
  return account && { email: account.email, ...SYNC_APPEARANCE[status] };
}

export function AccountRow(): ReactElement {
  const summary = useAccountSummary();
  return (
    <ListRow
      icon="account-circle-outline"
      title={summary?.email ?? 'Guest'}
      description={summary?.label ?? 'Sign in only if you want to sync'}
      trailing={
        summary ? undefined : (
          <AppText variant="label" tone="primary">
            Sign in
          </AppText>
        )
      }
      onPress={openAccount}
    />
  );
}

/** The sync status for an app bar. A guest has none. */
export function SyncStatusButton(): ReactElement | null {
  const summary = useAccountSummary();
  return (
    summary && (
      <IconButton
        icon={summary.icon}
        tone={summary.tone}
        label={`Account: ${summary.label}`}
        onPress={openAccount}
      />
    )
  );
}

export function SidebarAccountLink(): ReactElement {
  const summary = useAccountSummary();
  return (
    <Touchable role="link" onPress={openAccount} style={styles.link}>
      <Icon name={summary?.icon ?? 'lock-outline'} size={20} tone={summary?.tone} />
      <View style={styles.text}>
        <AppText variant="chip" numberOfLines={1}>
          {summary?.label ?? 'On this device'}
        </AppText>
        <AppText
          variant="caption"
          weight="medium"
          tone={summary ? 'neutral' : 'primary'}
          numberOfLines={1}
        >
          {summary?.email ?? 'Sign in to sync'}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
