import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MoreDetails } from '@/components/form/MoreDetails';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import type { DeclarationFields } from '@/models/transportDeclarations';
import { LOAD_DETAIL_FIELD_NAMES, LoadDetailFields, LoadQuantityFields } from './LoadFields';

// The API's maxItems.
const MAX_ADDITIONAL_LOAD_COUNT = 30;

interface Props {
  form: RecordForm<DeclarationFields>;
}

export function AdditionalLoadFields({ form }: Props): ReactElement {
  const t = useTranslate();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'additionalLoads' });

  return (
    <>
      <SectionHeader title={t('declarations.fields.additionalLoads')} />
      {fields.map(({ id }, index) => (
        <Card key={id} style={styles.load}>
          <SectionHeader
            title={t('declarations.loadNumber', { number: index + 2 })}
            action={{ label: t('common.remove'), onPress: () => remove(index) }}
          />
          <LoadQuantityFields form={form} prefix={`additionalLoads.${index}.`} />
          <MoreDetails
            control={control}
            names={LOAD_DETAIL_FIELD_NAMES.map((field) => `additionalLoads.${index}.${field}` as const)}
          >
            <LoadDetailFields form={form} prefix={`additionalLoads.${index}.`} />
          </MoreDetails>
        </Card>
      ))}
      {fields.length < MAX_ADDITIONAL_LOAD_COUNT && (
        <Button
          label={t('declarations.addLoad')}
          icon="add"
          variant="secondary"
          onPress={() => append({ unNumber: '', quantityKg: 0 }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ load: { gap: SPACING.md } });
