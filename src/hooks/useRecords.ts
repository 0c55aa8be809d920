import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { selectJob, selectJobs, selectResume, selectSettings } from '@/store/recordSelectors';
import type { RecordState } from '@/store/recordStore';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import type { Settings } from '@/types/settings.types';

import { useStores, useStoreValue } from './useStores';

type OptionalId = string | null | undefined;

/**
 * Subscribes only while the screen has the focus, so that typing does not render the screens
 * underneath the editor. It needs the navigator's context, which a sheet's content lacks.
 */
export function useFocusedRecords<Value>(selectValue: (state: RecordState) => Value): Value {
  const { recordStore } = useStores();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? recordStore.subscribe(onChange) : () => undefined),
    [isFocused, recordStore],
  );
  return useSyncExternalStore(subscribe, () => selectValue(recordStore.getState()));
}

export function useResume(resumeId: OptionalId): Resume | undefined {
  return useStoreValue('recordStore', (state) => selectResume(state, resumeId));
}

/** The fields that identify a resume in a list. Editing its content does not change them. */
export function useResumeOverview(
  resumeId: OptionalId,
): Pick<Resume, 'title' | 'templateId' | 'lastScore'> | undefined {
  return useStoreValue(
    'recordStore',
    useShallow((state) => {
      const resume = selectResume(state, resumeId);
      return (
        resume && {
          title: resume.title,
          templateId: resume.templateId,
          lastScore: resume.lastScore,
        }
      );
    }),
  );
}

export function useJobs(): Job[] {
  return useStoreValue('recordStore', selectJobs);
}

export function useJob(jobId: OptionalId): Job | undefined {
  return useStoreValue('recordStore', (state) => selectJob(state, jobId));
}

export function useSettings(): Settings {
  return useStoreValue('recordStore', selectSettings);
}
