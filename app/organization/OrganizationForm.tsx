import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { type RecordForm, useRecordForm } from '@/hooks/form/useRecordForm';
import { useMembership } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { buildOrganizationSave } from '@/models/organization';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';

interface Props {
  title: string;
  children(form: RecordForm<Schemas['OrganizationFields']>): ReactElement;
}

function LoadedForm({ title, target, children }: Props & { target: EditTarget<'organization'> }): ReactElement {
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['OrganizationFields']>({
    target,
    schemaName: 'OrganizationFields',
    defaultValues: {},
    onSubmit: (fields) => queueWrite(buildOrganizationSave(target, fields)),
  });
  return (
    <FormScreen form={form} title={title}>
      {children(form)}
    </FormScreen>
  );
}

/** Saves the whole company profile. The fields that `children` leaves out keep their stored values. */
export function OrganizationForm(props: Props): ReactElement {
  const { orgId } = useMembership();
  return (
    <EditTargetLoader type="organization" id={orgId} title={props.title}>
      {(target) => <LoadedForm {...props} target={target} />}
    </EditTargetLoader>
  );
}
