import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildInstructionSave } from '@/models/instructions';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

function InstructionForm({ title, target }: { title: string; target: EditTarget<'instruction'> }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const unitId = useDefaultUnitId();
  const form = useRecordForm<Schemas['InstructionFields']>({
    target,
    schemaName: 'InstructionFields',
    defaultValues: { title: '', fileUrl: '', unitId },
    onSubmit: (fields) => queueWrite(buildInstructionSave(target, fields)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <TextField control={control} name="title" label={t('instructions.fields.title')} />
      <FileField
        control={control}
        name="fileUrl"
        label={t('instructions.fields.fileUrl')}
        hint={target.existing ? t('instructions.revisionHint') : undefined}
      />
      <UnitField
        control={control}
        name="unitId"
        label={t('instructions.fields.unitId')}
        hint={t('instructions.unitHint')}
      />
    </FormScreen>
  );
}

export function InstructionFormScreen({ route }: ScreenProps<'InstructionForm'>): ReactElement {
  const t = useTranslate();
  const { id } = route.params;
  const title = t(id ? 'instructions.edit' : 'instructions.add');
  return (
    <EditTargetLoader type="instruction" id={id} draftKey={`instruction:${id ?? 'new'}`} title={title}>
      {(target) => <InstructionForm title={title} target={target} />}
    </EditTargetLoader>
  );
}
