import { getTemplate } from '@/data/templates';
import { indexById } from '@/domain/records/recordSets';
import { calculateAtsTotal } from '@/domain/scoring/calculateAtsTotal';

import { selectResume, selectResumes } from './recordSelectors';
import type { BaseDependencies } from './stores.types';

export const LIVE_SCORE_DELAY_MS = 150;

type Dependencies = Pick<BaseDependencies, 'services' | 'recordStore'>;

export function updateLastScores(
  { services, recordStore }: Dependencies,
  resumeIds: readonly string[],
): void {
  const rescoredResumes = resumeIds.flatMap((resumeId) => {
    const resume = selectResume(recordStore.getState(), resumeId);
    if (!resume) return [];
    const lastScore = calculateAtsTotal(
      resume,
      getTemplate(resume.templateId),
      null,
      services.getNow(),
    );
    return lastScore === resume.lastScore ? [] : [{ ...resume, lastScore }];
  });
  recordStore.getState().writeRecords({ resumes: indexById(rescoredResumes) }, 'derived');
}

/** Rescores a resume `LIVE_SCORE_DELAY_MS` after its last change. */
export function watchLastScores(dependencies: Dependencies): void {
  const staleResumeIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateStaleScores(): void {
    const resumeIds = [...staleResumeIds];
    staleResumeIds.clear();
    updateLastScores(dependencies, resumeIds);
  }

  dependencies.recordStore.subscribe((state, previousState) => {
    const { records, changeOrigin } = state;
    // The tab that makes an edit scores it: a write from this tab could replace a newer edit.
    if (
      records.resumes === previousState.records.resumes ||
      changeOrigin === 'derived' ||
      changeOrigin === 'otherTab'
    )
      return;
    const isBulkChange = changeOrigin === 'load' || changeOrigin === 'replacement';
    for (const resume of selectResumes(state)) {
      const isStale = isBulkChange
        ? typeof resume.lastScore !== 'number'
        : resume !== previousState.records.resumes[resume.id];
      if (isStale) staleResumeIds.add(resume.id);
    }
    clearTimeout(timer);
    if (staleResumeIds.size > 0) timer = setTimeout(updateStaleScores, LIVE_SCORE_DELAY_MS);
  });
}
