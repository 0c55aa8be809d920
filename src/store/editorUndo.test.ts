import fc from 'fast-check';

import { MAX_UNDO_STEPS } from '@/constants/limits';
import {
  deleteBullet,
  insertBullets,
  moveBullet,
  setBulletText,
} from '@/domain/editing/bulletEdits';
import { setDateText } from '@/domain/editing/dateEdits';
import {
  addEntry,
  deleteEntry,
  duplicateEntry,
  moveEntry,
  setEntryHidden,
} from '@/domain/editing/entryEdits';
import { findEntry } from '@/domain/editing/resumeLookup';
import {
  addSection,
  deleteSection,
  moveSection,
  renameSection,
} from '@/domain/editing/sectionEdits';
import { addSkills } from '@/domain/editing/skillEdits';
import { resumeSchema, type Resume } from '@/types/resume.types';
import {
  buildEntry,
  buildResume,
  buildSection,
  buildSkillSection,
  createTestId,
} from '@test/fixtures/builders';
import { createTestStores } from '@test/support/createTestStores';

import { selectResume } from './recordSelectors';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };

const INITIAL_RESUME = buildResume({
  sections: [
    buildSection('experience', [
      buildEntry({ bullets: ['One', 'Two', 'Three'] }),
      buildEntry({ bullets: ['Four'] }),
    ]),
    buildSection('education', [buildEntry()]),
    buildSkillSection(['SQL', 'Python']),
  ],
});

function pickId(items: readonly { id: string }[] | undefined, choice: number): string {
  return items?.[choice % items.length]?.id ?? 'absent';
}

/** Every kind of edit, on the section, entry and bullet that `choice` and `targetChoice` pick. */
function listEdits(draft: Resume, choice: number, targetChoice: number, text: string) {
  const sectionId = pickId(draft.sections, choice);
  const entries = draft.sections.find(({ id }) => id === sectionId)?.entries;
  const entry = { sectionId, entryId: pickId(entries, choice) };
  const bullets = findEntry(draft, entry)?.bullets;
  const bullet = { ...entry, bulletId: pickId(bullets, choice) };
  return [
    () => addSection(draft, createTestId(), 'custom'),
    () => renameSection(draft, sectionId, text),
    () => moveSection(draft, sectionId, pickId(draft.sections, targetChoice)),
    () => deleteSection(draft, sectionId),
    () => addEntry(draft, { sectionId, entryId: createTestId() }, createTestId),
    () => duplicateEntry(draft, entry, createTestId),
    () => setEntryHidden(draft, entry, true),
    () => moveEntry(draft, entry, pickId(entries, targetChoice)),
    () => deleteEntry(draft, entry),
    () => setDateText(draft, entry, 'endDate', text),
    () => insertBullets(draft, entry, [{ id: createTestId(), text }], bullet.bulletId),
    () => setBulletText(draft, bullet, text),
    () => moveBullet(draft, bullet, pickId(bullets, targetChoice)),
    () => deleteBullet(draft, bullet),
    () => addSkills(draft, sectionId, [{ id: createTestId(), name: text }]),
  ];
}

const editsArbitrary = fc.array(
  fc.record({
    editIndex: fc.nat(999),
    choice: fc.nat(99),
    targetChoice: fc.nat(99),
    text: fc.oneof(fc.string(), fc.constant('Mar 2024')),
  }),
  { minLength: 1, maxLength: 40, size: 'max' },
);
type Edits = typeof editsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function openEditor() {
  const { editorStore, recordStore } = await createTestStores({ resumes: [INITIAL_RESUME] });
  const { editResume, undoEdit, redoEdit } = editorStore.getState();
  const getResume = () => selectResume(recordStore.getState(), INITIAL_RESUME.id);
  const getContent = () => ({ ...getResume(), updatedAt: '', rev: 0, lastScore: 0 });
  return {
    getResume,
    getContent,
    edit: (applyEdit: (draft: Resume) => void, undoGroup?: string) =>
      editResume(INITIAL_RESUME.id, applyEdit, { undoGroup }),
    undo: () => undoEdit(INITIAL_RESUME.id),
    redo: () => redoEdit(INITIAL_RESUME.id),
  };
}

/** Returns the editor, and its content before the first edit and after each edit that changed it. */
async function applyEdits(edits: Edits) {
  const editor = await openEditor();
  const snapshots = [editor.getContent()];
  for (const { editIndex, choice, targetChoice, text } of edits) {
    const previousResume = editor.getResume();
    editor.edit((draft) => {
      const candidates = listEdits(draft, choice, targetChoice, text);
      candidates[editIndex % candidates.length]?.();
    });
    if (editor.getResume() !== previousResume) snapshots.push(editor.getContent());
  }
  return { editor, snapshots };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('undo visits every earlier state in reverse order, and redo visits them again', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const { editor, snapshots } = await applyEdits(edits);
      for (const snapshot of snapshots.slice(0, -1).reverse()) {
        editor.undo();
        expect(editor.getContent()).toEqual(snapshot);
      }
      for (const snapshot of snapshots.slice(1)) {
        editor.redo();
        expect(editor.getContent()).toEqual(snapshot);
      }
    }),
    PROPERTY_OPTIONS,
  ));

test('any sequence of edits leaves a resume that passes validation unchanged', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const { editor } = await applyEdits(edits);
      expect(resumeSchema.parse(editor.getResume())).toEqual(editor.getResume());
    }),
    PROPERTY_OPTIONS,
  ));

test('keeps the latest 100 steps', async () => {
  const editor = await openEditor();
  for (let step = 1; step <= MAX_UNDO_STEPS + 5; step++)
    editor.edit((draft) => void (draft.summary = `Step ${step}`));
  for (let step = 1; step <= MAX_UNDO_STEPS + 5; step++) editor.undo();
  expect(editor.getResume()?.summary).toBe('Step 5');
});

test('an edit after an undo discards the redo steps', async () => {
  const editor = await openEditor();
  editor.edit((draft) => void (draft.summary = 'First'), 'summary');
  editor.undo();
  editor.edit((draft) => void (draft.summary = 'Second'), 'summary');
  editor.redo();
  expect(editor.getResume()?.summary).toBe('Second');
});
