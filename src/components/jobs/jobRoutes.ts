import { router } from 'expo-router';

import type { JobStage } from '@/types/job.types';

export function openJob(id: string): void {
  router.push({ pathname: '/jobs/[id]', params: { id } });
}

export function openNewJob(stage: JobStage = 'wishlist'): void {
  router.push({ pathname: '/jobs/new', params: { stage } });
}

export function openJobEditor(id: string): void {
  router.push({ pathname: '/jobs/[id]/edit', params: { id } });
}

export function openResumeRanking(id: string): void {
  router.push({ pathname: '/jobs/[id]/resumes', params: { id } });
}
