import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SidebarAccountLink } from '@/components/account/AccountLinks';
import { AppText, Badge, Icon, Logo, Touchable } from '@/components/common';
import { useDueFollowUps } from '@/components/jobs/useDueFollowUps';
import { ThemeButton } from '@/components/settings/ThemeButton';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { SIDEBAR_WIDTHS, useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { DESTINATIONS, getDestinationName, type Destination } from './destinations';
import { RecentResumes } from './RecentResumes';

export function Sidebar(): ReactElement {
  const { colors } = useVitaeTheme();
  const { sidebarWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const activeName = getDestinationName(usePathname());
  const isExpanded = sidebarWidth === SIDEBAR_WIDTHS.expanded;
  const frame = {
    width: sidebarWidth + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.sidebar,
        frame,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, !isExpanded && styles.railContent]}>
        <View style={[styles.brand, !isExpanded && styles.railItem]}>
          <Logo />
          {isExpanded && (
            <AppText variant="titleLarge" weight="bold">
              ClearVitae
            </AppText>
          )}
        </View>
        {DESTINATIONS.map((destination) => (
          <SidebarLink
            key={destination.name}
            destination={destination}
            isActive={destination.name === activeName}
            isExpanded={isExpanded}
          />
        ))}
        {isExpanded && <RecentResumes />}
        <View style={styles.footer}>
          {isExpanded && <SidebarAccountLink />}
          <ThemeButton />
        </View>
      </ScrollView>
    </View>
  );
}

interface SidebarLinkProps {
  destination: Destination;
  isActive: boolean;
  isExpanded: boolean;
}

function SidebarLink({
  destination: { name, href, label, icon, activeIcon },
  isActive,
  isExpanded,
}: SidebarLinkProps): ReactElement {
  const { colors } = useVitaeTheme();
  const color = isActive ? colors.onPrimaryContainer : colors.onSurfaceVariant;
  const openDestination = (): void =>
    router.canDismiss() ? router.dismissTo(href) : router.navigate(href);
  return (
    <Touchable
      role="link"
      aria-label={isExpanded ? undefined : label}
      aria-current={isActive && 'page'}
      onPress={openDestination}
      style={[
        styles.link,
        !isExpanded && styles.railItem,
        isActive && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={isActive ? activeIcon : icon} color={color} />
      {isExpanded && (
        <AppText weight={isActive ? 'semibold' : 'medium'} style={[styles.linkLabel, { color }]}>
          {label}
        </AppText>
      )}
      {isExpanded && name === 'jobs' && <DueBadge />}
    </Touchable>
  );
}

function DueBadge(): ReactElement | null {
  const dueCount = useDueFollowUps().length;
  return dueCount > 0 ? <Badge label={`${dueCount} due`} tone="orange" /> : null;
}

const styles = StyleSheet.create({
  sidebar: { borderRightWidth: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  railContent: { paddingHorizontal: 7 },
  brand: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
  },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
  },
  linkLabel: { flex: 1 },
  railItem: { justifyContent: 'center', paddingHorizontal: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: 'auto',
  },
});
