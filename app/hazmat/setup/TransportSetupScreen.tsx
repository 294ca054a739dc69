import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSchemaForm } from '@/hooks/form/useSchemaForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import type { QueryState } from '@/hooks/useReplicaQuery';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import type { Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';

export function useTransportSetup(): QueryState<Schemas['TransportSetup']> {
  return useServerQuery(`/organizations/${useMembership().orgId}/transport-setup`);
}

interface Props {
  setup: Schemas['TransportSetup'];
  /** Credentials are not in the change feed, so a change does not refetch `setup` by itself. */
  onChanged(): void;
}

function SetupStatus({ setup: { hasAddress, credentialsSavedAt } }: Pick<Props, 'setup'>): ReactElement {
  const t = useTranslate();
  return (
    <RowGroup>
      <ListRow
        icon={hasAddress ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        iconTone={hasAddress ? 'success' : 'warning'}
        title={t('hazmat.setup.address')}
        subtitle={t(hasAddress ? 'hazmat.setup.addressSet' : 'declarations.failures.addressMissing')}
      />
      <ListRow
        icon={credentialsSavedAt ? 'checkmark-circle-outline' : 'key-outline'}
        iconTone={credentialsSavedAt ? 'success' : 'warning'}
        title={t('hazmat.setup.credentials')}
        subtitle={
          credentialsSavedAt
            ? t('hazmat.setup.savedOn', { date: formatDate(credentialsSavedAt) })
            : t('hazmat.setup.notEntered')
        }
      />
    </RowGroup>
  );
}

function CredentialsForm({ setup, onChanged }: Props): ReactElement {
  const t = useTranslate();
  const { sendOnline } = useWrites();
  const navigation = useAppNavigation();
  const form = useSchemaForm<Schemas['TransportCredentialsFields']>({
    schemaName: 'TransportCredentialsFields',
    defaultValues: { username: '', password: '' },
    async onSubmit(body) {
      await sendOnline({ method: 'PUT', path: '/transport-credentials', body });
      onChanged();
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const removal = useOperation(
    () => sendOnline({ method: 'DELETE', path: '/transport-credentials' }).then(() => onChanged()),
    t('common.deleted'),
  );
  const removeAction: SheetAction = {
    label: t('hazmat.setup.remove'),
    icon: 'trash-outline',
    tone: 'danger',
    confirmation: { title: t('hazmat.setup.removeTitle'), message: t('hazmat.setup.removeMessage') },
    onPress: removal.run,
  };
  const hasCredentials = setup.credentialsSavedAt !== null;

  return (
    <FormScreen
      form={form}
      title={t('hazmat.setup.title')}
      offlineBehavior="onlineOnly"
      submitLabel={t(hasCredentials ? 'hazmat.setup.replace' : 'common.save')}
      actions={[hasCredentials && removeAction]}
    >
      <SetupStatus setup={setup} />
      <TextField
        control={form.control}
        name="username"
        label={t('hazmat.setup.username')}
        icon="person-outline"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('hazmat.setup.password')}
        hint={t('hazmat.setup.passwordHint')}
        autoComplete="off"
      />
      <Banner tone="info" message={t('hazmat.setup.explanation')} />
    </FormScreen>
  );
}

export function TransportSetupScreen(): ReactElement {
  const t = useTranslate();
  const query = useTransportSetup();
  return query.data ? (
    <CredentialsForm setup={query.data} onChanged={query.retry} />
  ) : (
    <FallbackScreen title={t('hazmat.setup.title')} leading="close" query={query} />
  );
}
