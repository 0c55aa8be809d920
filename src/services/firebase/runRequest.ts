import { FirebaseError } from 'firebase/app';

import { CloudError, type CloudFailure } from './cloud.types';

export const AUTH_TIMEOUT_MS = 15_000;
export const DATA_TIMEOUT_MS = 60_000;

const FAILURES_BY_CODE: Record<string, CloudFailure | undefined> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'timeout',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'permission-denied': 'refused',
  // Firestore Lite reports every HTTP 400 with this code.
  'failed-precondition': 'invalidRequest',
  'invalid-argument': 'invalidRequest',
  unavailable: 'unreachable',
  // Firestore reports a failed `fetch` as `unknown`, and Functions reports one as `internal`.
  unknown: 'unreachable',
  'functions/internal': 'unreachable',
};

/** Awaits `request` for at most `timeoutMs`, and converts its failure to a `CloudError`. */
export function runRequest<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CloudError('timeout')), timeoutMs);
    request
      .then(resolve, (error: unknown) =>
        reject(
          new CloudError(
            (error instanceof FirebaseError && FAILURES_BY_CODE[error.code]) || 'unknown',
            error,
          ),
        ),
      )
      .finally(() => clearTimeout(timer));
  });
}
