import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { saveName } from '@/models/account';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function NameFormScreen({ navigation }: ScreenProps<'NameForm'>): ReactElement {
  const t = useTranslate();
  const { account, workspace } = useSession();
  const form = useSchemaForm<Schemas['NameInput']>({
    schemaName: 'NameInput',
    defaultValues: { name: account.user.name },
    async onSubmit(input) {
      await saveName(workspace, input);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('settings.name.title')} offlineBehavior="onlineOnly">
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
