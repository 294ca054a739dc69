import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { Banner } from '@/components/ui/Banner';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildChecklistSave } from '@/models/checklists';
import { listStarterChecklists } from '@/models/starterChecklists';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { EMPTY_SECTION, SectionFields } from './SectionFields';

interface Props {
  title: string;
  target: EditTarget<'checklist'>;
  initialFields: Schemas['ChecklistFields'];
}

function ChecklistForm({ title, target, initialFields }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const unitId = useDefaultUnitId();
  const form = useRecordForm<Schemas['ChecklistFields']>({
    target,
    schemaName: 'ChecklistFields',
    defaultValues: { ...initialFields, unitId, isArchived: false },
    onSubmit: (fields) => queueWrite(buildChecklistSave(target, fields)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title} submitLabel={t('audits.checklists.save')}>
      <Banner
        tone="info"
        message={t(target.existing ? 'audits.checklists.editNotice' : 'audits.checklists.questionHint')}
      />
      <TextField control={control} name="name" label={t('audits.checklists.fields.name')} />
      <FieldRow>
        <NumberField
          control={control}
          name="intervalMonths"
          kind="integer"
          label={t('audits.checklists.fields.intervalMonths')}
          suffix={t('audits.checklists.months')}
        />
        <UnitField control={control} name="unitId" />
      </FieldRow>
      {target.existing && (
        <SwitchField
          control={control}
          name="isArchived"
          label={t('audits.checklists.fields.isArchived')}
          hint={t('audits.checklists.archiveHint')}
        />
      )}
      <SectionFields control={control} />
    </FormScreen>
  );
}

export function ChecklistFormScreen({ route }: ScreenProps<'ChecklistForm'>): ReactElement {
  const t = useTranslate();
  const { id, module = 'safety', starterKey } = route.params;
  const title = t(id ? 'audits.checklists.edit' : 'audits.checklists.add');
  const starter = listStarterChecklists(module).find((candidate) => candidate.starterKey === starterKey);
  const initialFields = starter ?? { module, name: '', intervalMonths: 1, sections: [EMPTY_SECTION] };
  return (
    <EditTargetLoader type="checklist" id={id} draftKey={`checklist:${id ?? starterKey ?? module}`} title={title}>
      {(target) => <ChecklistForm title={title} target={target} initialFields={initialFields} />}
    </EditTargetLoader>
  );
}
