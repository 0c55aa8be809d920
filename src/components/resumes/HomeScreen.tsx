import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncStatusButton } from '@/components/account/AccountLinks';
import { Button, IconButton, Logo, Screen } from '@/components/common';
import { useResumeImport } from '@/components/import/useResumeImport';
import { ThemeButton } from '@/components/settings/ThemeButton';
import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectResumes } from '@/store/recordSelectors';

import { EmptyLibrary } from './EmptyLibrary';
import { ResumeList } from './ResumeList';

const openNewResume = (): void => router.navigate('/resumes/new');
const openImport = (): void => router.navigate('/resumes/import');

export function HomeScreen(): ReactElement {
  const resumes = useFocusedRecords(selectResumes);
  const { isWide } = useLayout();
  const { pickAndImportResume } = useResumeImport();
  const hasResumes = resumes.length > 0;

  const phoneActions = (
    <>
      <SyncStatusButton />
      {hasResumes && (
        <IconButton icon="tray-arrow-down" label="Import resume" onPress={openImport} />
      )}
      <ThemeButton />
    </>
  );
  const wideActions = hasResumes && (
    <>
      <Button label="Import resume" icon="tray-arrow-down" variant="tonal" onPress={openImport} />
      <Button label="New resume" icon="plus" onPress={openNewResume} />
    </>
  );

  return (
    <Screen
      title={isWide ? 'Resumes' : 'ClearVitae'}
      navigation="none"
      leading={
        !isWide && (
          <View style={styles.logo}>
            <Logo />
          </View>
        )
      }
      actions={isWide ? wideActions : phoneActions}
    >
      {hasResumes ? (
        <ResumeList resumes={resumes} onCreate={openNewResume} />
      ) : (
        <EmptyLibrary onCreate={openNewResume} onImport={pickAndImportResume} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: SPACING.xs + 2 },
});
