import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { useTranslate } from '@/hooks/useTranslate';
import { translateKey } from '@/locales/i18n';
import type { Schemas } from '@/types/api';

export const EMPTY_SECTION: Schemas['ChecklistSection'] = { title: '', questions: [{ text: '' }] };

const MAX_SECTION_COUNT = 20;
const MAX_QUESTION_COUNT = 50;

interface Props {
  control: Control<Schemas['ChecklistFields']>;
}

interface FieldArray {
  fields: unknown[];
  move(fromIndex: number, toIndex: number): void;
  remove(index: number): void;
}

/** The menu of a section or question. The last remaining one cannot be removed. */
function listItemActions(
  { fields, move, remove }: FieldArray,
  index: number,
  confirmation?: SheetAction['confirmation'],
): (SheetAction | false)[] {
  return [
    index > 0 && {
      label: translateKey('audits.checklists.moveUp'),
      icon: 'arrow-up',
      onPress: () => move(index, index - 1),
    },
    index < fields.length - 1 && {
      label: translateKey('audits.checklists.moveDown'),
      icon: 'arrow-down',
      onPress: () => move(index, index + 1),
    },
    fields.length > 1 && {
      label: translateKey('common.remove'),
      icon: 'trash-outline',
      tone: 'danger',
      confirmation,
      onPress: () => remove(index),
    },
  ];
}

function SectionCard({ control, sections, index }: Props & { sections: FieldArray; index: number }): ReactElement {
  const t = useTranslate();
  const questions = useFieldArray({ control, name: `sections.${index}.questions` });
  const sectionLabel = t('audits.checklists.sectionNumber', { number: index + 1 });
  const confirmation = {
    title: t('audits.checklists.removeSectionTitle'),
    message: t('audits.checklists.removeSectionMessage'),
  };

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.titleRow}>
        <Fill>
          <TextField control={control} name={`sections.${index}.title`} label={sectionLabel} />
        </Fill>
        <ActionMenu title={sectionLabel} actions={listItemActions(sections, index, confirmation)} />
      </Row>
      {questions.fields.map(({ id }, questionIndex) => {
        const label = t('audits.checklists.questionNumber', { number: questionIndex + 1 });
        return (
          <Row key={id} gap="xs">
            <Fill>
              <TextField
                control={control}
                name={`sections.${index}.questions.${questionIndex}.text`}
                kind="multiline"
                label={label}
              />
            </Fill>
            <ActionMenu title={label} actions={listItemActions(questions, questionIndex)} />
          </Row>
        );
      })}
      {questions.fields.length < MAX_QUESTION_COUNT && (
        <TextButton
          icon="add"
          label={t('audits.checklists.addQuestion')}
          onPress={() => questions.append({ text: '' })}
        />
      )}
    </Card>
  );
}

export function SectionFields({ control }: Props): ReactElement {
  const t = useTranslate();
  const sections = useFieldArray({ control, name: 'sections' });
  return (
    <>
      {sections.fields.map(({ id }, index) => (
        <SectionCard key={id} control={control} sections={sections} index={index} />
      ))}
      {sections.fields.length < MAX_SECTION_COUNT && (
        <Button
          icon="add"
          variant="secondary"
          label={t('audits.checklists.addSection')}
          onPress={() => sections.append(EMPTY_SECTION)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md }, titleRow: { alignItems: 'flex-end' } });
