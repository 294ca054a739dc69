import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { SelectField } from '@/components/form/SelectField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildEmergencyTeamSave, findRequiredTeamSize, TEAM_KINDS } from '@/models/emergencyTeams';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  title: string;
  target: EditTarget<'emergencyTeam'>;
  defaults: Pick<Schemas['EmergencyTeam'], 'kind' | 'unitId'>;
}

function TeamForm({ title, target, defaults }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Required<Schemas['EmergencyTeamFields']>>({
    target,
    schemaName: 'EmergencyTeamFields',
    defaultValues: { ...defaults, leaderId: null, memberIds: [], planUrl: null },
    onSubmit: (fields) => queueWrite(buildEmergencyTeamSave(target, fields)),
  });
  const { control } = form;
  const [kind, unitId] = useWatch({ control, name: ['kind', 'unitId'] });
  const requiredSize = useReplicaQuery(findRequiredTeamSize, kind, unitId).data;

  return (
    <FormScreen form={form} title={title}>
      <SelectField
        control={control}
        name="kind"
        label={t('emergency.team.fields.kind')}
        options={TEAM_KINDS.map((value) => ({ value, label: t(`emergency.team.kinds.${value}`) }))}
      />
      <UnitField control={control} name="unitId" />
      <PersonField control={control} name="leaderId" isClearable label={t('emergency.team.fields.leaderId')} />
      <PersonField
        control={control}
        name="memberIds"
        isMultiple
        label={t('emergency.team.fields.memberIds')}
        hint={requiredSize ? t('emergency.team.sizeHint', { count: requiredSize }) : undefined}
      />
      <FileField control={control} name="planUrl" label={t('emergency.team.fields.planUrl')} />
    </FormScreen>
  );
}

export function TeamFormScreen({ route }: ScreenProps<'EmergencyTeamForm'>): ReactElement {
  const t = useTranslate();
  const defaultUnitId = useDefaultUnitId();
  const { id, kind = 'firefighting', unitId = defaultUnitId } = route.params;
  const title = t(id ? 'emergency.team.edit' : 'emergency.team.add');
  return (
    <EditTargetLoader type="emergencyTeam" id={id} title={title}>
      {(target) => <TeamForm title={title} target={target} defaults={{ kind, unitId }} />}
    </EditTargetLoader>
  );
}
