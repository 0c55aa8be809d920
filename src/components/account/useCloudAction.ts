import { useState } from 'react';

import { getCloudFailure } from '@/services/firebase/cloud.types';

import { CLOUD_FAILURE_MESSAGES } from './cloudMessages';

export interface CloudAction {
  isBusy: boolean;
  errorMessage: string | undefined;
  /** Resolves to `true` when `action` succeeded. */
  runAction: (action: () => Promise<void>) => Promise<boolean>;
}

export function useCloudAction(): CloudAction {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(action: () => Promise<void>): Promise<boolean> {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await action();
      return true;
    } catch (error) {
      setErrorMessage(CLOUD_FAILURE_MESSAGES[getCloudFailure(error)]);
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, errorMessage, runAction };
}
