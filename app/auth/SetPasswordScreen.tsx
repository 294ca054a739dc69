import type { ReactElement } from 'react';
import { SubmitError } from '@/components/form/SubmitError';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppContext } from '@/hooks/useAppContext';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { savePassword } from '@/models/account';
import type { Schemas } from '@/types/api';
import { AuthLayout } from './AuthLayout';

/** Follows a sign-in by code. It sets an invitee's first password, and resets a forgotten one. */
export function SetPasswordScreen(): ReactElement {
  const t = useTranslate();
  const { sessionManager } = useAppContext();
  const { account, workspace } = useSession();
  const variant = account.user.hasPassword ? 'reset' : 'first';
  const form = useSchemaForm<Schemas['PasswordInput']>({
    schemaName: 'PasswordInput',
    defaultValues: { password: '' },
    async onSubmit(input) {
      await savePassword(workspace, input);
      showToast(t('auth.setPassword.saved'));
      sessionManager.dismissPasswordOffer();
    },
  });

  return (
    <AuthLayout
      title={t(`auth.setPassword.${variant}.title`)}
      subtitle={t(`auth.setPassword.${variant}.subtitle`)}
      footnote={account.user.email}
    >
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('auth.setPassword.label')}
        hint={t('auth.setPassword.hint')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <SubmitError error={form.submitError} onRetry={form.submit} />
      <Button label={t('auth.setPassword.submit')} isBusy={form.formState.isSubmitting} onPress={form.submit} />
      <Button
        label={t(`auth.setPassword.${variant}.skip`)}
        variant="secondary"
        onPress={() => sessionManager.dismissPasswordOffer()}
      />
    </AuthLayout>
  );
}
