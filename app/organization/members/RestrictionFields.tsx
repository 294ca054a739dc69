import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SelectField } from '@/components/form/SelectField';
import { useUnitOptions } from '@/components/form/UnitField';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { FIRM_KINDS, listFirms } from '@/models/firms';
import type { MemberFormValues } from '@/models/members';
import { AddOptionButton } from '../AddOptionButton';

/** The unit scope and firm of a member who is not an admin. */
export function RestrictionFields({ form }: { form: RecordForm<MemberFormValues> }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const unitOptions = useUnitOptions();
  const { control } = form;
  const [role, firmId] = useWatch({ control, name: ['role', 'firmId'] });
  const firms = useReplicaQuery(listFirms).data;
  const firmOptions = firms
    ?.filter((firm) => firm.isLinked || firm.id === firmId)
    .map(({ id, name, kind }) => ({ value: id, label: name, description: t(`firms.kinds.${kind}`) }));

  return (
    <>
      {unitOptions.length > 0 && (
        <SelectField
          control={control}
          name="unitScope"
          label={t('members.fields.unitScope')}
          hint={t('members.hints.unitScope')}
          placeholder={t('common.wholeOrganization')}
          options={unitOptions}
          isMultiple
          isClearable
        />
      )}
      <View>
        <SelectField
          control={control}
          name="firmId"
          label={t('members.fields.firmId')}
          hint={t('members.hints.firmId')}
          options={[{ value: null, label: t('members.noFirm') }, ...(firmOptions ?? [])]}
        />
        {!firmId && (
          <AddOptionButton
            icon="link-outline"
            label={t('firms.add')}
            records={firms}
            onPress={() => navigation.navigate('FirmForm', { kind: FIRM_KINDS.find((kind) => kind === role) })}
            onAdded={(id) => form.setValue('firmId', id, { shouldDirty: true })}
          />
        )}
      </View>
    </>
  );
}
