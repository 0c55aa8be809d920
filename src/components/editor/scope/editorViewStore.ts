import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BulletLocation } from '@/domain/editing/resumeLookup';
import { getOrderedSections, isDetailSection } from '@/domain/editing/resumeSections';
import type { Resume } from '@/types/resume.types';

export interface FieldRequest {
  /** The field's path, from `formatFieldPath`. */
  path: string;
  /** Set when typing continues in the field. Without it the field is scrolled to and highlighted. */
  caretIndex?: number;
}

/** What one editor screen shows. None of it is stored or undone. */
export interface EditorView {
  isContactExpanded: boolean;
  isSummaryExpanded: boolean;
  isRenaming: boolean;
  /** True while a skill input holds text that is not in the resume yet. */
  hasUnsubmittedText: boolean;
  /** The entry whose form is inline on a wide screen. */
  openEntryId: string | null;
  /** The bullet that was focused last. It stays set after a blur, so that its buttons can be pressed. */
  activeBullet: BulletLocation | null;
  /** The bullet that the Improve sheet is open for. */
  improvedBullet: BulletLocation | null;
  fieldRequest: FieldRequest | null;
}

export type EditorViewStore = StoreApi<EditorView>;

export function createEditorViewStore(resume: Resume): EditorViewStore {
  const firstExpandedSection = getOrderedSections(resume)
    .filter(isDetailSection)
    .find((section) => !section.collapsed);
  return createStore<EditorView>(() => ({
    isContactExpanded: !resume.contact.name.trim(),
    isSummaryExpanded: false,
    isRenaming: false,
    hasUnsubmittedText: false,
    openEntryId: firstExpandedSection?.entries[0]?.id ?? null,
    activeBullet: null,
    improvedBullet: null,
    fieldRequest: null,
  }));
}
