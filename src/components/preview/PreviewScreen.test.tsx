import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_RESUME_COUNT } from '@/constants/limits';
import { createBlankContent } from '@/domain/editing/resumeFactories';
import { selectResume, selectResumes } from '@/store/recordSelectors';
import { RESUME_LIMIT_MESSAGE } from '@/store/resumeLibraryStore';
import { createFakePrintService } from '@test/fakes/fakePrintService';
import {
  buildEntry,
  buildJob,
  buildResume,
  buildSection,
  createTestId,
} from '@test/fixtures/builders';
import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';
import { advanceTime, renderApp } from '@test/support/renderApp';

import type { PreviewEvent } from './previewFrame.types';
import { PREVIEW_FRAME_TITLE } from './previewFrameDocument';

const mockInjectJavaScript = jest.fn<void, [string]>();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View {...props} />;
    },
  };
});

const PREVIEW_URL = `/resumes/${ONE_PAGE_RESUME.id}/preview`;
const SEED = { resumes: [ONE_PAGE_RESUME] };

function getWebView() {
  return screen.getByLabelText(PREVIEW_FRAME_TITLE);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Signals that the WebView has loaded, and returns a function that lists the commands sent since. */
async function loadWebView() {
  mockInjectJavaScript.mockClear();
  fireEvent(getWebView(), 'load');
  await advanceTime(0);
  return () =>
    mockInjectJavaScript.mock.calls.map(([script]) => /"type":"(\w+)"/.exec(script)?.[1]);
}

function emitFrameEvent(event: PreviewEvent) {
  fireEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
}

describe('the WebView', () => {
  test('receives the font once and the page on each edit', async () => {
    const { editorStore } = await renderApp(PREVIEW_URL, SEED);
    const listCommands = await loadWebView();
    await act(async () =>
      editorStore.getState().editResume(ONE_PAGE_RESUME.id, (draft) => (draft.summary = 'Edited')),
    );
    expect(listCommands()).toEqual(['addFont', 'render', 'highlight', 'render']);
  });

  test('has a hint until the resume has text', async () => {
    const resume = buildResume(createBlankContent(['experience'], createTestId));
    const { editorStore } = await renderApp(`/resumes/${resume.id}/preview`, { resumes: [resume] });
    expect(screen.getByText(/appears on this page/)).toBeOnTheScreen();
    await act(async () =>
      editorStore.getState().editResume(resume.id, (draft) => (draft.summary = 'Edited')),
    );
    expect(screen.queryByText(/appears on this page/)).toBeNull();
  });

  test('reports the page count', async () => {
    await renderApp(PREVIEW_URL, SEED);
    emitFrameEvent({ type: 'rendered', pageCount: 2 });
    expect(screen.getByText(/· 2 pages$/)).toBeOnTheScreen();
  });

  test('is filled again after the system ends its process', async () => {
    await renderApp(PREVIEW_URL, SEED);
    await loadWebView();
    fireEvent(getWebView(), 'renderProcessGone');
    expect((await loadWebView())()).toEqual(['addFont', 'render', 'highlight']);
  });

  test('loads its own document and no link', async () => {
    await renderApp(PREVIEW_URL, SEED);
    const requests = [{ url: 'about:blank' }, { url: 'https://example.com/priya' }];
    expect(requests.map(getWebView().props.onShouldStartLoadWithRequest)).toEqual([true, false]);
  });
});

describe('the export sheet', () => {
  test("names the file after the person and the job's role", async () => {
    const job = buildJob({ role: 'BI Lead' });
    const { services } = await renderApp(`${PREVIEW_URL}?jobId=${job.id}`, {
      ...SEED,
      jobs: [job],
    });
    await pressButton('Export');
    await pressButton(/^PDF/);
    expect(services.print.requests).toMatchObject([{ fileName: 'Priya Raman - BI Lead.pdf' }]);
  });

  test('shows progress, then the reason of a failure', async () => {
    const exportPdf = () =>
      new Promise<void>((_resolve, reject) => setTimeout(reject, 1000, new Error('Disk full')));
    await renderApp(PREVIEW_URL, SEED, { print: { ...createFakePrintService(), exportPdf } });
    await pressButton('Export');
    await pressButton(/^PDF/);
    expect(screen.getByText('Preparing your file…')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('PDF export failed. Disk full')).toBeOnTheScreen();
  });
});

test('switching the template is one undo step that restores the style', async () => {
  const { recordStore, editorStore } = await renderApp('/templates/quill', SEED);
  const getResume = () => selectResume(recordStore.getState(), ONE_PAGE_RESUME.id);
  await pressButton('Apply template');
  expect(getResume()).toMatchObject({ templateId: 'quill', sections: ONE_PAGE_RESUME.sections });
  await act(async () => editorStore.getState().undoEdit(ONE_PAGE_RESUME.id));
  expect(getResume()).toMatchObject({ templateId: 'meridian', style: ONE_PAGE_RESUME.style });
});

test('a resume past the limit is refused and its title is kept', async () => {
  const resumes = Array.from({ length: MAX_RESUME_COUNT }, () => buildResume());
  const { recordStore } = await renderApp('/resumes/new', { resumes });
  fireEvent.changeText(screen.getByLabelText('Resume title'), 'Ward Manager');
  await pressButton('Create resume');
  expect(screen.getByText(RESUME_LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Resume title')).toHaveDisplayValue('Ward Manager');
  expect(selectResumes(recordStore.getState())).toHaveLength(MAX_RESUME_COUNT);
});

test('the export sheet names an entry whose date cannot be printed', async () => {
  const entry = buildEntry({
    title: 'Barista',
    endDate: null,
    dateDrafts: { endDate: 'last May' },
  });
  const resume = buildResume({ sections: [buildSection('experience', [entry])] });
  await renderApp(`/resumes/${resume.id}/preview`, { resumes: [resume] });
  await pressButton('Export');
  expect(screen.getByText(/A date in “Barista” needs correcting/)).toBeOnTheScreen();
});
