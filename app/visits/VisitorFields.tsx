import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { MemberField } from '@/components/form/MemberField';
import { SelectField } from '@/components/form/SelectField';
import { useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { formatContractKind, getContractState, listContracts } from '@/models/contracts';
import { listAssignableMembers } from '@/models/members';
import type { Schemas } from '@/types/api';
import { useFirmOptions } from './useFirmOptions';

/** The visitor, their firm and the contract. Each choice resets the ones after it. */
export function VisitorFields({ form }: { form: UseFormReturn<Required<Schemas['VisitFields']>> }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { control } = form;
  const [module, date, unitId, firmId, contractId] = useWatch({
    control,
    name: ['module', 'date', 'unitId', 'firmId', 'contractId'],
  });
  const { errors } = useFormState({ control });
  const members = useReplicaQuery(listAssignableMembers, unitId).data ?? [];
  const firmOptions = useFirmOptions(module, firmId) ?? [];
  const contractOptions = (useReplicaQuery(listContracts, module, date).data ?? [])
    .filter(
      (contract) =>
        contract.id === contractId || (contract.firmId === firmId && getContractState(contract, date) === 'active'),
    )
    .map((contract) => ({
      value: contract.id,
      label: formatContractKind(contract.kind),
      description: getUnitName(contract.unitId),
    }));

  function selectFirm(id: string | null): void {
    form.setValue('firmId', id);
    form.setValue('contractId', null);
  }

  return (
    <>
      <MemberField
        control={control}
        name="visitorUserId"
        unitId={unitId}
        label={t('visits.fields.visitorUserId')}
        onSelect={(userId) => selectFirm(members.find(({ id }) => id === userId)?.firmId ?? null)}
      />
      <SelectField
        control={control}
        name="firmId"
        icon="briefcase-outline"
        label={t('visits.fields.firmId')}
        options={[{ value: null, label: t('visits.inHouse') }, ...firmOptions]}
        onSelect={selectFirm}
      />
      {(contractOptions.length > 0 || errors.contractId) && (
        <SelectField
          control={control}
          name="contractId"
          icon="document-text-outline"
          label={t('visits.fields.contractId')}
          options={[{ value: null, label: t('visits.automaticContract') }, ...contractOptions]}
        />
      )}
    </>
  );
}
