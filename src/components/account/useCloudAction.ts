import { useState } from 'react';

import { getCloudFailure, type CloudFailure } from '@/services/firebase/cloud.types';

import { CLOUD_FAILURE_MESSAGES } from './cloudMessages';

export interface CloudAction {
  isBusy: boolean;
  errorMessage: string | undefined;
  /** Resolves to `true` when `action` succeeded. */
  runAction: (action: () => Promise<void>) => Promise<boolean>;
  clearError: () => void;
}

/** `messageOverrides` replaces the message of a failure where the default does not fit. */
export function useCloudAction(
  messageOverrides: Partial<Record<CloudFailure, string>> = {},
): CloudAction {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(action: () => Promise<void>): Promise<boolean> {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await action();
      return true;
    } catch (error) {
      const failure = getCloudFailure(error);
      setErrorMessage(messageOverrides[failure] ?? CLOUD_FAILURE_MESSAGES[failure]);
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, errorMessage, runAction, clearError: () => setErrorMessage(undefined) };
}
