import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '@/components/form/FieldRow';
import { type Coordinates, LocationField } from '@/components/form/LocationField';
import { StartDateField } from '@/components/form/StartDateField';
import { UnitField } from '@/components/form/UnitField';
import { useTranslate } from '@/hooks/useTranslate';
import type { AuditForm } from './auditForm';

export interface AuditFormProps {
  form: AuditForm;
  shouldLocateOnOpen: boolean;
}

/** Where and when the audit takes place. */
export function SiteFields({ form, shouldLocateOnOpen }: AuditFormProps): ReactElement {
  const t = useTranslate();
  const { control, setValue } = form;
  const hasCoordinates = useWatch({ control, name: 'lat' }) !== null;

  function setCoordinates({ lat, lng }: Coordinates): void {
    setValue('lat', lat);
    setValue('lng', lng);
  }

  return (
    <>
      <FieldRow>
        <UnitField control={control} name="unitId" />
        <StartDateField control={control} name="date" dueName="nextDueAt" label={t('audits.fields.date')} />
      </FieldRow>
      <LocationField
        hasCoordinates={hasCoordinates}
        shouldLocateOnOpen={shouldLocateOnOpen}
        onChange={setCoordinates}
      />
    </>
  );
}
