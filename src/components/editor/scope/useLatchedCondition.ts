import { useState } from 'react';

import type { Resume } from '@/types/resume.types';

import { useResumeValue } from './useEditor';

/** True from the first time that `condition` holds, so a field is not removed while it is cleared. */
export function useLatchedCondition(condition: (resume: Resume) => boolean): boolean {
  const isMet = useResumeValue(condition);
  const [wasMet, setWasMet] = useState(isMet);
  if (isMet && !wasMet) setWasMet(true);
  return isMet || wasMet;
}
