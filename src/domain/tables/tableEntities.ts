import { JOB_ENTITY } from './entities/jobs';
import { REPORT_ENTITY } from './entities/reports';
import { RESUME_ENTITY } from './entities/resumes';

export const TABLE_ENTITIES = { resumes: RESUME_ENTITY, jobs: JOB_ENTITY, reports: REPORT_ENTITY };

export type EntityName = keyof typeof TABLE_ENTITIES;

export const ENTITY_NAMES = Object.keys(TABLE_ENTITIES) as EntityName[];
