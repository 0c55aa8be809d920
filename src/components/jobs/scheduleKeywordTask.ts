import { indexNextSkillField } from '@/domain/keywords/skillDictionary';
import { scheduleTask } from '@/utils/scheduleTask';

/** As `scheduleTask`, after the skill dictionary is indexed, which is too long for one slice. */
export function scheduleKeywordTask(task: () => void): () => void {
  let cancelTask = scheduleTask(function runStep() {
    if (indexNextSkillField()) cancelTask = scheduleTask(runStep);
    else task();
  });
  return () => cancelTask();
}
