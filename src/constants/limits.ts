export const MAX_RESUME_COUNT = 50;
export const MAX_JOB_COUNT = 500;
export const MAX_JOB_DESCRIPTION_LENGTH = 20_000;
export const MAX_BULLET_LENGTH = 500;
export const MAX_UNDO_STEPS = 100;
export const TOMBSTONE_RETENTION_DAYS = 30;
