import type { CloudFailure } from '@/services/firebase/cloud.types';

export const CLOUD_FAILURE_MESSAGES: Record<CloudFailure, string> = {
  unreachable: 'Couldn’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Check your connection and try again.',
  refused: 'The server refused the request. Sign out, sign in again and retry.',
  invalidRequest: 'The server couldn’t process the request. Try again later.',
  wrongCredentials: 'That email or password isn’t right.',
  emailInUse: 'That email already has an account. Sign in instead.',
  invalidEmail: 'That doesn’t look like an email address.',
  weakPassword: 'Choose a longer password that’s harder to guess.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
  accountDisabled: 'This account has been disabled.',
  unknown: 'Something went wrong. Please try again.',
};
