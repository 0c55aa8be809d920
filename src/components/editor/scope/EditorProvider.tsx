import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { MissingRecordScreen } from '@/components/common';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { selectResume } from '@/store/recordSelectors';
import type { Resume } from '@/types/resume.types';

import { createEditorViewStore } from './editorViewStore';
import { EditorContext, type Editor } from './useEditor';

interface EditorProviderProps {
  resumeId: string;
  children: ReactNode;
}

/** Provides `useEditor` to `children`, or shows the missing-record screen for an unknown `resumeId`. */
export function EditorProvider({ resumeId, children }: EditorProviderProps): ReactElement {
  const { recordStore } = useStores();
  const hasResume = useStoreValue('recordStore', (state) => Boolean(selectResume(state, resumeId)));
  const resume = hasResume && selectResume(recordStore.getState(), resumeId);
  if (!resume) return <MissingRecordScreen kind="resume" />;
  return (
    <ResumeProvider key={resumeId} initialResume={resume}>
      {children}
    </ResumeProvider>
  );
}

function ResumeProvider({
  initialResume,
  children,
}: {
  initialResume: Resume;
  children: ReactNode;
}): ReactElement {
  const { recordStore, editorStore } = useStores();
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const contentRef = useRef<View>(null);
  const resumeId = initialResume.id;

  const [editor] = useState((): Editor => {
    const viewStore = createEditorViewStore(initialResume);
    return {
      resumeId,
      viewStore,
      scrollViewRef,
      contentRef,
      // Selectors run once more between the resume's deletion and the unmount.
      getResume: () => selectResume(recordStore.getState(), resumeId) ?? initialResume,
      subscribeToResume: (listener) =>
        recordStore.subscribe((state, previousState) => {
          if (selectResume(state, resumeId) !== selectResume(previousState, resumeId)) listener();
        }),
      editResume: (applyEdit, options) =>
        editorStore.getState().editResume(resumeId, applyEdit, options),
      updateView: viewStore.setState,
    };
  });

  useFocusEffect(
    useCallback(() => {
      const { setOpenResumeId } = editorStore.getState();
      setOpenResumeId(resumeId);
      return () => setOpenResumeId(null);
    }, [editorStore, resumeId]),
  );

  return <EditorContext value={editor}>{children}</EditorContext>;
}
