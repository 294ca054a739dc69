import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useMembership } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { buildOrganizationSave } from '@/models/organization';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';

interface Props {
  title: string;
  children(control: Control<Schemas['OrganizationFields']>): ReactElement;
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
      {children(form.control)}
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
