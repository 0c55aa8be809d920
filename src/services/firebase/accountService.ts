import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
  type Auth,
  type User,
  type UserCredential,
} from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';

import type { Account } from '@/types/account.types';

import { CloudError, getCloudFailure, type AccountService } from './cloud.types';
import { AUTH_TIMEOUT_MS, DATA_TIMEOUT_MS, runRequest } from './runRequest';

function toAccount({ uid, email }: User): Account {
  return { uid, email: email ?? '' };
}

export function createAccountService(auth: Auth, functions: Functions): AccountService {
  /** The user of the last sign-in that completed within its timeout. */
  let confirmedUser: User | null = null;

  async function startSession(request: Promise<UserCredential>): Promise<Account> {
    try {
      confirmedUser = (await runRequest(request, AUTH_TIMEOUT_MS)).user;
      return toAccount(confirmedUser);
    } catch (error) {
      // The request cannot be cancelled. If it succeeds after the timeout, its effect is undone.
      void Promise.allSettled([request.then(() => updateCurrentUser(auth, confirmedUser))]);
      throw error;
    }
  }

  async function deleteCloudData(): Promise<void> {
    await runRequest(httpsCallable(functions, 'deleteUserData')(), DATA_TIMEOUT_MS);
  }

  return {
    subscribeToAccount(listener) {
      onAuthStateChanged(auth, (user) => listener(user && toAccount(user)));
    },
    signIn: ({ email, password }) =>
      startSession(signInWithEmailAndPassword(auth, email, password)),
    createAccount: ({ email, password }) =>
      startSession(createUserWithEmailAndPassword(auth, email, password)),
    async sendPasswordReset(email) {
      try {
        await runRequest(sendPasswordResetEmail(auth, email), AUTH_TIMEOUT_MS);
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (getCloudFailure(error) !== 'wrongCredentials') throw error;
      }
    },
    signOut() {
      confirmedUser = null;
      return runRequest(signOut(auth), AUTH_TIMEOUT_MS);
    },
    async verifySession() {
      if (!auth.currentUser) throw new CloudError('refused');
      await runRequest(auth.currentUser.reload(), AUTH_TIMEOUT_MS);
    },
    deleteCloudData,
    async deleteAccount(password) {
      const user = auth.currentUser;
      if (!user?.email) throw new CloudError('refused');
      await runRequest(
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
        AUTH_TIMEOUT_MS,
      );
      await deleteCloudData();
      await runRequest(deleteUser(user), AUTH_TIMEOUT_MS);
    },
  };
}
