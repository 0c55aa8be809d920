import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionMenu, Button, Screen, type MenuAction } from '@/components/common';
import { ResumeExportSheet } from '@/components/export/ResumeExportSheet';
import { SPACING } from '@/constants/designTokens';
import { getResumeTitle } from '@/domain/library/resumeList';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { BulletImprover } from './bullets/BulletImprover';
import { BulletToolbar } from './bullets/BulletToolbar';
import { CompletenessMeter } from './CompletenessMeter';
import { EditorPreview } from './EditorPreview';
import { EditorScroll } from './EditorScroll';
import { RenameResumeDialog } from './RenameResumeDialog';
import { SaveStatusText } from './SaveStatusText';
import { EditorProvider } from './scope/EditorProvider';
import { useEditor, useResumeValue } from './scope/useEditor';
import { useFocusRequest } from './scope/useFocusRequest';
import { ScoreButton } from './ScoreButton';
import { AddSectionButton } from './sections/AddSectionButton';
import { ContactCard } from './sections/ContactCard';
import { SectionList } from './sections/SectionList';
import { SummaryCard } from './sections/SummaryCard';
import { UndoButtons } from './UndoButtons';

/** The narrowest content area that has room for the form and a legible page. */
const MIN_SPLIT_WIDTH = 900;
const FORM_WIDTH = 600;

export function EditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorProvider resumeId={id}>
      <EditorLayout />
    </EditorProvider>
  );
}

function EditorLayout(): ReactElement {
  const { colors } = useVitaeTheme();
  const { resumeId, updateView } = useEditor();
  const { isWide, contentWidth, hasLargeText } = useLayout();
  const title = useResumeValue(getResumeTitle);
  const [isExporting, setIsExporting] = useState(false);
  // The footer would cover the bullet toolbar, and takes room that the form needs.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useFocusRequest((target) => isWide || !('entryId' in target));

  const isSplit = contentWidth >= MIN_SPLIT_WIDTH;
  const menuActions: MenuAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => updateView({ isRenaming: true }) },
    {
      label: 'Change template',
      icon: 'view-grid-outline',
      onPress: () => router.push(`/resumes/${resumeId}/templates`),
    },
    { label: 'Export', icon: 'export-variant', onPress: () => setIsExporting(true) },
  ];

  const actions = (
    <>
      <UndoButtons />
      <ActionMenu title={title} actions={menuActions} />
      {isSplit && (
        <Button
          label="Export"
          variant="tonal"
          icon="export-variant"
          onPress={() => setIsExporting(true)}
        />
      )}
      {isSplit && <ScoreButton />}
    </>
  );
  const footerButtonStyle = [styles.footerButton, !hasLargeText && styles.equalWidth];
  const footer = !isSplit && !isKeyboardVisible && (
    <>
      <Button
        label="Preview"
        variant="tonal"
        icon="eye-outline"
        style={footerButtonStyle}
        onPress={() => router.push(`/resumes/${resumeId}/preview`)}
      />
      <ScoreButton style={footerButtonStyle} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={<SaveStatusText />}
      actions={actions}
      footer={footer}
      background={isSplit ? 'surface' : 'background'}
    >
      <View
        style={[
          styles.panes,
          isSplit && styles.splitPanes,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        ]}
      >
        <View style={[styles.form, isSplit && styles.splitForm]}>
          <EditorScroll>
            <View style={isSplit && styles.splitTopMargin}>
              <CompletenessMeter />
            </View>
            <ContactCard />
            <SummaryCard />
            <SectionList />
            <AddSectionButton />
          </EditorScroll>
          {isKeyboardVisible && <BulletToolbar />}
        </View>
        {isSplit && <EditorPreview />}
      </View>
      <RenameResumeDialog />
      <BulletImprover />
      {isExporting && (
        <ResumeExportSheet resumeId={resumeId} visible onDismiss={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  splitPanes: { borderTopWidth: 1 },
  form: { flex: 1 },
  splitForm: { maxWidth: FORM_WIDTH },
  splitTopMargin: { marginTop: SPACING.md },
  footerButton: { flexGrow: 1 },
  equalWidth: { flexBasis: 130 },
});
