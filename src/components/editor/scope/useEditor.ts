import { createContext, useContext, useSyncExternalStore, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EditOptions } from '@/store/editorStore';
import type { Resume } from '@/types/resume.types';

import type { EditorView, EditorViewStore } from './editorViewStore';

/** What the components of one editor screen share. The object is stable while the screen is mounted. */
export interface Editor {
  resumeId: string;
  viewStore: EditorViewStore;
  scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  /** The view that holds everything in the scroll view. */
  contentRef: RefObject<View | null>;
  getResume: () => Resume;
  /** Ignores changes to other records and to the save status. Returns the function that unsubscribes. */
  subscribeToResume: (listener: () => void) => () => void;
  editResume: (applyEdit: (draft: Resume) => void, options?: EditOptions) => void;
  updateView: (changes: Partial<EditorView>) => void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorProvider.');
  return editor;
}

/**
 * Subscribes to a part of the resume. Arrays and objects are compared shallowly, so a keystroke
 * renders only the components whose selected values it changes.
 */
export function useResumeValue<Value>(selectValue: (resume: Resume) => Value): Value {
  const { getResume, subscribeToResume } = useEditor();
  const selectStableValue = useShallow(selectValue);
  return useSyncExternalStore(subscribeToResume, () => selectStableValue(getResume()));
}

export function useViewValue<Value>(selectValue: (view: EditorView) => Value): Value {
  return useStore(useEditor().viewStore, selectValue);
}
