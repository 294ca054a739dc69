import type { ReactElement } from 'react';
import { type Control, get, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreDetails } from '@/components/form/MoreDetails';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { FieldMessages } from '@/hooks/form/schemaResolver';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildDeclarationSave, buildDeclarationSend, type DeclarationFields } from '@/models/transportDeclarations';
import type { EditTarget } from '@/models/writes';
import type { ScreenProps } from '@/types/navigation';
import { TRANSPORT_MODES } from '@/utils/adr';
import { AdditionalLoadFields } from './AdditionalLoadFields';
import { DeclarationNotice } from './DeclarationNotice';
import { ExemptionBanner } from './ExemptionStatus';
import { getInitialFields, getInitialTimes } from './initialFields';
import { LOAD_DETAIL_FIELD_NAMES, LoadDetailFields, LoadQuantityFields } from './LoadFields';
import { TRIP_FIELD_NAMES, TripFields } from './TripFields';

interface Props {
  title: string;
  target: EditTarget<'transportDeclaration'>;
  initialFields: Partial<DeclarationFields>;
  /** Saving also sends, and requires the fields that the last attempt lacked. */
  shouldSend: boolean;
}

/** A component of its own, so that a keystroke re-renders the banner and not the whole form. */
function LiveExemptionBanner({ control }: { control: Control<DeclarationFields> }): ReactElement {
  return <ExemptionBanner shipment={useWatch({ control, compute: (fields: DeclarationFields) => fields })} />;
}

function DeclarationForm({ title, target, initialFields, shouldSend }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const { getNow } = useSession().workspace;
  const defaultUnitId = useDefaultUnitId();
  const { id, existing } = target;
  const requiredPaths = shouldSend && existing ? existing.missingFields : [];

  function validateFields(fields: DeclarationFields): FieldMessages {
    const messages: FieldMessages = {};
    if (fields.arriveAt && fields.arriveAt <= fields.departAt)
      messages.arriveAt = t('declarations.errors.arrival_before_departure');
    // An empty field is null, and a field of a removed load is undefined.
    for (const path of requiredPaths) if (get(fields, path) === null) messages[path] = t('declarations.requiredToSend');
    return messages;
  }

  const form = useRecordForm<DeclarationFields>({
    target,
    schemaName: 'TransportDeclarationFields',
    defaultValues: {
      ...initialFields,
      ...getInitialTimes(initialFields, getNow()),
      unitId: initialFields.unitId ?? defaultUnitId,
    },
    validate: validateFields,
    async onSubmit(fields) {
      await queueWrite(buildDeclarationSave(target, fields));
      if (shouldSend) await queueWrite(buildDeclarationSend(id, fields));
    },
    onSaved: existing ? undefined : () => navigation.replace('DeclarationDetail', { id }),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t(shouldSend ? 'declarations.saveAndSend' : 'declarations.save')}
    >
      {shouldSend && existing && <DeclarationNotice declaration={existing} />}
      <LoadQuantityFields form={form} prefix="" />
      <FieldRow>
        <TextField
          control={control}
          name="vehiclePlate"
          label={t('declarations.fields.vehiclePlate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DatePickerField control={control} name="departAt" mode="datetime" label={t('declarations.fields.departAt')} />
      </FieldRow>
      <SegmentedField
        control={control}
        name="transportMode"
        label={t('declarations.fields.transportMode')}
        options={TRANSPORT_MODES.map((value) => ({ value, label: t(`declarations.modes.${value}`) }))}
      />
      <LiveExemptionBanner control={control} />
      {!existing && (
        <Typography variant="caption" tone="neutral">
          {t('declarations.sendingHint')}
        </Typography>
      )}
      <MoreDetails
        control={control}
        names={[...LOAD_DETAIL_FIELD_NAMES, 'additionalLoads', ...TRIP_FIELD_NAMES]}
        isInitiallyOpen={requiredPaths.length > 0}
      >
        <TripFields form={form} />
        <SectionHeader title={t('declarations.loadDetails')} />
        <LoadDetailFields form={form} prefix="" />
        <AdditionalLoadFields form={form} />
      </MoreDetails>
    </FormScreen>
  );
}

export function DeclarationFormScreen({ route }: ScreenProps<'DeclarationForm'>): ReactElement {
  const t = useTranslate();
  const { id, sourceId, materialId, shouldSend = false } = route.params;
  const title = t(id ? 'declarations.edit' : 'declarations.add');
  const query = useReplicaQuery(getInitialFields, { sourceId, materialId });
  const initialFields = query.data;
  if (!initialFields) return <FallbackScreen title={title} leading="close" query={query} />;

  return (
    <EditTargetLoader type="transportDeclaration" id={id} title={title}>
      {(target) => (
        <DeclarationForm title={title} target={target} initialFields={initialFields} shouldSend={shouldSend} />
      )}
    </EditTargetLoader>
  );
}
