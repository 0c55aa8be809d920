import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { formatFieldPath, type FieldTarget } from '@/domain/editing/fieldPath';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';

import type { EditorView } from './editorViewStore';
import { useEditor } from './useEditor';

/** The changes that put the field of `target` on screen. */
function getViewChanges(target: FieldTarget): Partial<EditorView> {
  const fieldRequest = { path: formatFieldPath(target) };
  switch (target.kind) {
    case 'title':
      return { isRenaming: true };
    case 'contact':
    case 'headline':
      return { fieldRequest, isContactExpanded: true };
    case 'summary':
      return { fieldRequest, isSummaryExpanded: true };
    case 'entry':
    case 'bullet':
      return { fieldRequest, openEntryId: target.entryId };
    default:
      return { fieldRequest };
  }
}

/** Handles the request that `useOpenResumeField` made, when this screen `canShowTarget`. */
export function useFocusRequest(canShowTarget: (target: FieldTarget) => boolean): void {
  const { resumeId, updateView } = useEditor();
  const { setFocusRequest, setSectionCollapsed } = useStoreActions('editorStore');
  const isFocused = useIsFocused();
  const target = useStoreValue('editorStore', ({ focusRequest }) =>
    focusRequest?.resumeId === resumeId && canShowTarget(focusRequest.target)
      ? focusRequest.target
      : null,
  );

  useEffect(() => {
    if (!isFocused || !target) return;
    setFocusRequest(null);
    if ('sectionId' in target) setSectionCollapsed(resumeId, target.sectionId, false);
    updateView(getViewChanges(target));
  }, [isFocused, resumeId, setFocusRequest, setSectionCollapsed, target, updateView]);
}
