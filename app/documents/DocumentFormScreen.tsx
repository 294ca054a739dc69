import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SuggestionField } from '@/components/form/SuggestionField';
import { useUnitOptions } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildDocumentSave, type DocumentOwner } from '@/models/documents';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  title: string;
  target: EditTarget<'document'>;
  owner: DocumentOwner | undefined;
}

function DocumentForm({ title, target, owner }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { orgId } = useMembership();
  const unitOptions = useUnitOptions();
  const form = useRecordForm<Schemas['DocumentFields']>({
    target,
    schemaName: 'DocumentFields',
    defaultValues: { ...owner, name: '', url: '', expiresAt: null },
    onSubmit: (fields) => queueWrite(buildDocumentSave(target, fields)),
  });
  const { control } = form;
  const ownerKind = (target.existing ?? owner)?.ownerType === 'person' ? 'person' : 'company';

  return (
    <FormScreen form={form} title={title}>
      <FileField control={control} name="url" label={t('documents.fields.url')} />
      <SuggestionField
        control={control}
        name="name"
        label={t('documents.fields.name')}
        suggestions={t(`documents.suggestions.${ownerKind}`).split('|')}
      />
      {ownerKind === 'company' && (
        <SelectField
          control={control}
          name="ownerId"
          label={t('documents.fields.ownerId')}
          icon="business-outline"
          options={[{ value: orgId, label: t('common.wholeOrganization') }, ...unitOptions]}
          onSelect={(ownerId) => form.setValue('ownerType', ownerId === orgId ? 'organization' : 'unit')}
        />
      )}
      <DatePickerField
        control={control}
        name="expiresAt"
        label={t('documents.fields.expiresAt')}
        hint={t('documents.expiry.hint')}
        placeholder={t('documents.expiry.none')}
        isClearable
      />
    </FormScreen>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactElement {
  const t = useTranslate();
  const { id, owner } = route.params;
  const title = t(id ? 'documents.edit' : 'documents.add');
  return (
    <EditTargetLoader type="document" id={id} draftKey={`document:${id ?? owner?.ownerId}`} title={title}>
      {(target) => <DocumentForm title={title} target={target} owner={owner} />}
    </EditTargetLoader>
  );
}
