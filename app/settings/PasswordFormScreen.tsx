import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { savePassword } from '@/models/account';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function PasswordFormScreen({ navigation }: ScreenProps<'PasswordForm'>): ReactElement {
  const t = useTranslate();
  const { account, workspace } = useSession();
  const { hasPassword } = account.user;
  const form = useSchemaForm<Schemas['PasswordInput']>({
    schemaName: 'PasswordInput',
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(input) {
      await savePassword(workspace, input);
      showToast(t('auth.setPassword.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
      subtitle={t('settings.password.summary')}
      submitLabel={t('auth.setPassword.submit')}
      offlineBehavior="onlineOnly"
    >
      {hasPassword && (
        <TextField
          control={form.control}
          name="currentPassword"
          kind="password"
          label={t('settings.password.current')}
          autoComplete="current-password"
        />
      )}
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('auth.setPassword.label')}
        hint={t('auth.setPassword.hint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
