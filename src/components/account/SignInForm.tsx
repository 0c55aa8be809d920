import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import {
  AppText,
  Button,
  Card,
  Icon,
  Notice,
  ScreenScroll,
  SegmentedControl,
} from '@/components/common';
import { FormTextField } from '@/components/common/FormTextField';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useStoreActions } from '@/hooks/useStores';
import { signInSchema, signUpSchema, type Credentials } from '@/types/account.types';

import { useCloudAction } from './useCloudAction';

const MODES = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'createAccount', label: 'Create account' },
] as const;

type Mode = (typeof MODES)[number]['value'];

function SyncIntroduction(): ReactElement {
  return (
    <View style={styles.introduction}>
      <Icon name="cloud-sync-outline" size={48} tone="primary" />
      <AppText variant="headline" headingLevel={2} style={styles.centered}>
        Sync your devices
      </AppText>
      <AppText tone="neutral" style={[styles.centered, styles.description]}>
        Edit on a laptop and apply from your phone. Everything else works without an account.
      </AppText>
    </View>
  );
}

export function SignInForm(): ReactElement {
  const accountActions = useStoreActions('accountStore');
  const [mode, setMode] = useState<Mode>('signIn');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [resetEmail, setResetEmail] = useState<string>();
  const { isBusy, errorMessage, runAction, clearError } = useCloudAction();
  const isSignIn = mode === 'signIn';
  const { control, handleSubmit, trigger, getValues, setFocus, clearErrors } = useForm<Credentials>(
    {
      resolver: zodResolver(isSignIn ? signInSchema : signUpSchema),
      defaultValues: { email: '', password: '' },
    },
  );
  const submitForm = handleSubmit(
    (credentials) => isBusy || runAction(() => accountActions[mode](credentials)),
  );

  function changeMode(newMode: Mode): void {
    setMode(newMode);
    setResetEmail(undefined);
    clearError();
    clearErrors();
  }

  async function requestPasswordReset(): Promise<void> {
    clearErrors('password');
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = getValues('email').trim();
    setResetEmail(
      (await runAction(() => accountActions.sendPasswordReset(email))) ? email : undefined,
    );
  }

  return (
    <ScreenScroll>
      <SyncIntroduction />
      <Card style={styles.form}>
        <SegmentedControl
          label="Account action"
          options={MODES}
          value={mode}
          onChange={changeMode}
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          hint={isSignIn ? undefined : 'At least 8 characters'}
          secureTextEntry={!isPasswordVisible}
          autoComplete={isSignIn ? 'current-password' : 'new-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
          right={
            <TextInput.Icon
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              style={styles.visibilityButton}
            />
          }
        />
        {errorMessage && <Notice tone="red">{errorMessage}</Notice>}
        {resetEmail && !errorMessage && (
          <Notice tone="green" icon="email-check-outline" isAnnounced>
            If {resetEmail} has an account, a reset link is on its way.
          </Notice>
        )}
        <Button
          label={isSignIn ? 'Sign in' : 'Create account'}
          isLoading={isBusy}
          onPress={() => void submitForm()}
        />
        {isSignIn && (
          <Button
            label="Forgot password?"
            variant="text"
            disabled={isBusy}
            onPress={() => void requestPasswordReset()}
          />
        )}
      </Card>
      <AppText variant="caption" tone="neutral" style={styles.centered}>
        Signing in uploads this device’s resumes and jobs.
      </AppText>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  centered: { textAlign: 'center' },
  description: { maxWidth: 320 },
  visibilityButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.full,
  },
  form: { gap: SPACING.md },
});
