import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SubmitError } from '@/components/form/SubmitError';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Fill } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { AuthLayout } from './AuthLayout';
import { useCodeRequest } from './useCodeRequest';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const t = useTranslate();
  const { sessionManager, preferences } = useAppContext();
  const otherLanguage = useStore(preferences).language === 'tr' ? 'en' : 'tr';
  const { expiredEmail } = route.params;
  const codeRequest = useCodeRequest();
  const form = useSchemaForm<Schemas['PasswordSignInInput']>({
    schemaName: 'PasswordSignInInput',
    defaultValues: { email: expiredEmail ?? '', password: '' },
    onSubmit({ email, password }) {
      codeRequest.reset();
      return sessionManager.signInWithPassword(email, password);
    },
  });

  async function requestCode(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email'))) return;
    const email = form.getValues('email').trim();
    if (await codeRequest.send(email)) navigation.navigate('CodeEntry', { email });
  }

  const toolbar = (
    <>
      <Fill />
      <TextButton
        label={t(`common.languages.${otherLanguage}`)}
        icon="globe-outline"
        onPress={() => preferences.setState({ language: otherLanguage })}
      />
    </>
  );

  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.tagline')}
      footnote={t('auth.signIn.footnote')}
      toolbar={toolbar}
    >
      {expiredEmail && <Banner tone="info" message={t('auth.signIn.sessionEnded')} />}
      <TextField control={form.control} name="email" kind="email" label={t('auth.email')} autoComplete="username" />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {codeRequest.status === 'idle' ? (
        <SubmitError error={form.submitError} onRetry={form.submit} />
      ) : (
        <SubmitError error={codeRequest.error} onRetry={requestCode} />
      )}
      <Button label={t('auth.signIn.submit')} isBusy={form.formState.isSubmitting} onPress={form.submit} />
      <Button
        label={t('auth.signIn.requestCode')}
        variant="secondary"
        isBusy={codeRequest.status === 'sending'}
        onPress={requestCode}
      />
      <Typography variant="caption" tone="neutral" style={{ textAlign: 'center' }}>
        {t('auth.signIn.firstTime')}
      </Typography>
    </AuthLayout>
  );
}
