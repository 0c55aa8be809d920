import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { AccountRow } from '@/components/account/AccountLinks';
import { ListRow, Screen, ScreenScroll } from '@/components/common';
import { getAiEndpoint } from '@/domain/writing/ai/getAiEndpoint';
import { useSettings } from '@/hooks/useRecords';

import { AppearanceCard } from './AppearanceCard';
import { BackupRow } from './BackupRow';
import { DamagedItemsRow } from './DamagedItemsRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { RestoreRow } from './RestoreRow';
import { SettingsGroup } from './SettingsGroup';

export function SettingsScreen(): ReactElement {
  const aiEndpoint = getAiEndpoint(useSettings());
  return (
    <Screen title="Settings" navigation="none">
      <ScreenScroll>
        <AppearanceCard />
        <SettingsGroup title="Writing help">
          <ListRow
            icon="auto-fix"
            title="AI Settings"
            description={
              aiEndpoint ? `Using ${aiEndpoint.model}` : 'Not set up. Using offline rules.'
            }
            onPress={() => router.navigate('/settings/ai')}
          />
        </SettingsGroup>
        <SettingsGroup title="Your data">
          <BackupRow />
          <Divider />
          <RestoreRow />
          <Divider />
          <ListRow
            icon="table-arrow-right"
            title="Export Center"
            description="CSV, Excel, PDF or Word"
            onPress={() => router.navigate('/settings/export-center')}
          />
          <Divider />
          <DamagedItemsRow />
          <DeleteAllDataRow />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <AccountRow />
        </SettingsGroup>
        <SettingsGroup title="About">
          <ListRow
            icon="shield-lock-outline"
            title="Privacy"
            description="What stays on this device, and what can leave it"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <Divider />
          <ListRow
            icon="information-outline"
            title="ClearVitae"
            description={`Version ${Constants.expoConfig?.version ?? 'unknown'}`}
          />
        </SettingsGroup>
      </ScreenScroll>
    </Screen>
  );
}
