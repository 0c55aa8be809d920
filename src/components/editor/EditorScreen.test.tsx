import { act, fireEvent, screen } from '@testing-library/react-native';
import { produce } from 'immer';
import { Platform, Text, TextInput } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { setDateText } from '@/domain/editing/dateEdits';
import { setEntryText } from '@/domain/editing/entryEdits';
import { findDetailSection } from '@/domain/editing/resumeLookup';
import { getOrderedSections, getSectionTitle } from '@/domain/editing/resumeSections';
import { setSkillText } from '@/domain/editing/skillEdits';
import { selectResume } from '@/store/recordSelectors';
import type { Resume } from '@/types/resume.types';
import { throwDiskFullError } from '@test/fakes/fakeKeyValueStore';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';
import { advanceTime, renderApp } from '@test/support/renderApp';

const job = buildEntry({ bullets: ['Cut costs by 12%', 'Responsible for weekly reports'] });
const experience = buildSection('experience', [job]);
const skills = buildSkillSection(['SQL']);
const resume = buildResume({ sections: [experience, skills] });

async function openEditor(shownResume = resume, entryId?: string) {
  const app = await renderApp(`/resumes/${shownResume.id}${entryId ? `/entries/${entryId}` : ''}`, {
    resumes: [shownResume],
  });
  const getResume = () => selectResume(app.recordStore.getState(), shownResume.id) as Resume;
  const getEntries = () => findDetailSection(getResume(), experience.id)?.entries ?? [];
  return {
    ...app,
    getResume,
    getEntries,
    getBulletTexts: () => getEntries()[0]?.bullets.map(({ text }) => text),
    getSkills: () => getResume().sections.find(({ id }) => id === skills.id)?.entries,
    receiveFromSync: (applyEdit: (draft: Resume) => void) =>
      act(() =>
        app.recordStore
          .getState()
          .writeRecords({ resumes: { [shownResume.id]: produce(getResume(), applyEdit) } }, 'sync'),
      ),
    getStoredText: () => [...app.services.keyValueStore.entries.values()].join('\n'),
  };
}

const openJob = () => openEditor(resume, job.id);

function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

function typeText(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressBackspace(label: string) {
  fireEvent(screen.getByLabelText(label), 'keyPress', {
    nativeEvent: { key: 'Backspace' },
    preventDefault: jest.fn(),
  });
}

// React Native's mock of TextInput lacks this method.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });
// `useScrollOffset` warns because the mocked ScrollView has no native tag. A real one has it on mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

afterEach(() => jest.restoreAllMocks());

describe('sections and entries', () => {
  test('a missing section in the meter opens a new entry with the labels of its type', async () => {
    const { getPathname } = await openEditor();
    pressButtons('Missing: Education');
    expect(getPathname()).toMatch(/\/entries\//);
    expect(screen.getByLabelText('Degree or course')).toBeOnTheScreen();
  });

  test('Move down reorders a section', async () => {
    const { getResume } = await openEditor();
    pressButtons('More options for Experience', 'Move down');
    expect(getOrderedSections(getResume()).map(getSectionTitle)).toEqual(['Skills', 'Experience']);
  });

  test('a custom section opens its first entry under the typed heading', async () => {
    await openEditor();
    pressButtons('Add section', 'Custom section');
    typeText('Heading', 'Interests');
    pressButtons('Add');
    expect(screen.getByRole('heading', { name: 'Interests' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Subtitle')).toBeOnTheScreen();
  });

  test('a deletion offers Undo only until the next edit', async () => {
    const { snackbarStore } = await openEditor();
    pressButtons('More options for Data Analyst entry', 'Delete');
    expect(snackbarStore.getState().snackbar?.message).toBe('Entry deleted');
    typeText('Add skills', 'Python,');
    expect(snackbarStore.getState().snackbar).toBeNull();
  });

  test('a skill that is still being typed is added when its card collapses', async () => {
    const { getSkills } = await openEditor();
    typeText('Add skills', 'Python');
    pressButtons(/^Skills,/);
    expect(getSkills()).toMatchObject([{ name: 'SQL' }, { name: 'Python' }]);
  });
});

describe('an entry', () => {
  test('pasted lines become bullets without their markers, in one undo step', async () => {
    const { getBulletTexts } = await openJob();
    typeText('Bullet 1', '• Led a team\n• Hired 4 analysts');
    expect(getBulletTexts()).toEqual([
      'Led a team',
      'Hired 4 analysts',
      'Responsible for weekly reports',
    ]);
    pressButtons('Undo');
    expect(getBulletTexts()).toEqual(['Cut costs by 12%', 'Responsible for weekly reports']);
  });

  test('undoing the Enter that added the active bullet activates the bullet above', async () => {
    await openJob();
    typeText('Bullet 2', 'Responsible for weekly reports\n');
    pressButtons('Undo');
    expect(screen.getByText(/Start with what you did/)).toBeOnTheScreen();
  });

  test('a range that is pasted into Start fills both dates', async () => {
    await openJob();
    typeText('Start', 'Jun 2025 - Sep 2025');
    expect(screen.getByLabelText('End')).toHaveDisplayValue('Sep 2025');
  });

  test('the Backspace that empties a bullet keeps it, and the next one removes it', async () => {
    const { getBulletTexts } = await openJob();
    // Android reports the key after the change, and iOS before it.
    if (Platform.OS === 'ios') pressBackspace('Bullet 2');
    typeText('Bullet 2', '');
    if (Platform.OS === 'android') pressBackspace('Bullet 2');
    expect(getBulletTexts()).toEqual(['Cut costs by 12%', '']);
    await advanceTime(100);
    pressBackspace('Bullet 2');
    expect(getBulletTexts()).toEqual(['Cut costs by 12%']);
  });

  test('a bullet past 500 characters is kept whole and says so', async () => {
    const { getBulletTexts } = await openJob();
    typeText('Bullet 1', 'a'.repeat(520));
    expect(screen.getByText(/20 characters over the limit of 500/)).toBeOnTheScreen();
    expect(getBulletTexts()?.[0]).toHaveLength(520);
  });

  test('the focused bullet shows its weak phrase hint', async () => {
    await openJob();
    fireEvent(screen.getByLabelText('Bullet 2'), 'focus');
    expect(screen.getByText(/Start with what you did/)).toBeOnTheScreen();
  });

  test('text that is not a date stays in its field, with an error after the blur', async () => {
    await openJob();
    typeText('Start', 'Mrach 23');
    expect(screen.queryByText(/Write it like/)).toBeNull();
    fireEvent(screen.getByLabelText('Start'), 'blur');
    expect(screen.getByText(/Write it like Mar 2023 or 2023$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('Mrach 23');
  });

  test('a typed bullet is stored when the app goes to the background', async () => {
    const { services, getStoredText } = await openJob();
    typeText('Bullet 1', 'Hired 4 analysts');
    await act(async () => services.device.emitActivity('background'));
    expect(getStoredText()).toContain('Hired 4 analysts');
  });

  test('a failed write is reported and the text stays on screen', async () => {
    const { services } = await openJob();
    services.keyValueStore.onBeforeWrite = throwDiskFullError;
    typeText('Bullet 1', 'Hired 4 analysts');
    await advanceTime(500);
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bullet 1')).toHaveDisplayValue('Hired 4 analysts');
  });
});

describe('a change from another device', () => {
  test('replaces the text of a date that is being typed', async () => {
    const { receiveFromSync } = await openJob();
    typeText('Start', '3/2021');
    receiveFromSync((draft) =>
      setDateText(draft, { sectionId: experience.id, entryId: job.id }, 'startDate', '2019'),
    );
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('2019');
  });

  test('shows in the open skill sheet', async () => {
    const { receiveFromSync } = await openEditor();
    const location = { sectionId: skills.id, entryId: skills.entries[0]?.id ?? '' };
    pressButtons('Edit SQL');
    receiveFromSync((draft) => setSkillText(draft, location, 'name', 'PostgreSQL'));
    expect(screen.getByLabelText('Skill')).toHaveDisplayValue('PostgreSQL');
  });

  test('adds the field for a location that the form did not have', async () => {
    const award = buildEntry({ location: '' });
    const awards = buildSection('awards', [award]);
    const { receiveFromSync } = await openEditor(buildResume({ sections: [awards] }), award.id);
    receiveFromSync((draft) =>
      setEntryText(draft, { sectionId: awards.id, entryId: award.id }, 'location', 'Leeds'),
    );
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Leeds');
  });

  test('is held back for the resume of an entry that was opened from the editor', async () => {
    const { editorStore } = await openEditor();
    pressButtons(/^Data Analyst, Fernhill/);
    expect(editorStore.getState().openResumeId).toBe(resume.id);
    pressButtons('Done');
    expect(editorStore.getState().openResumeId).toBe(resume.id);
  });
});

/** Records the props of every render of `component`, which is a class in React Native's Jest preset. */
function recordRenders(component: { prototype: { render: () => unknown } }) {
  const spy = jest.spyOn(component.prototype, 'render');
  return () =>
    spy.mock.contexts.map((instance) => (instance as { props: Record<string, unknown> }).props);
}

test('a keystroke in a 40-bullet resume renders only that input and the meters', async () => {
  const bullets = Array.from({ length: 40 }, (_value, index) => `Cut costs by ${index + 2}%`);
  await openEditor(
    buildResume({ sections: [buildSection('experience', [buildEntry({ bullets })]), skills] }),
  );
  pressButtons(/^Data Analyst, Fernhill/);
  typeText('Bullet 20', 'Cut costs by 21% i');
  const [getInputRenders, getTextRenders] = [recordRenders(TextInput), recordRenders(Text)];

  fireEvent.changeText(screen.getByLabelText('Bullet 20'), 'Cut costs by 21% in');

  expect(getInputRenders().map((props) => props['aria-label'])).toEqual(['Bullet 20']);
  expect(getTextRenders().map(({ children }) => [children].flat().join(''))).toEqual(['19 / 500']);
});
