import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';

const MAX_RECOMMENDATION_COUNT = 50;

export function RecommendationsField({
  control,
}: {
  control: Control<Required<Schemas['VisitFields']>>;
}): ReactElement {
  const t = useTranslate();
  const { fields, append, remove } = useFieldArray({ control, name: 'recommendations' });
  return (
    <>
      {fields.map((field, index) => (
        <Row key={field.id} gap="xs">
          <Fill>
            <TextField
              control={control}
              name={`recommendations.${index}.text`}
              kind="multiline"
              label={t('visits.recommendationNumber', { number: index + 1 })}
              autoFocus={field.text === ''}
            />
          </Fill>
          <IconButton
            icon="trash-outline"
            label={t('visits.removeRecommendation', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < MAX_RECOMMENDATION_COUNT && (
        <Button
          label={t('visits.addRecommendation')}
          icon="bulb-outline"
          variant="secondary"
          onPress={() => append({ id: createId(), text: '' })}
        />
      )}
    </>
  );
}
