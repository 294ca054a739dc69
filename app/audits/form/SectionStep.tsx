import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFilePicker } from '@/components/photos/useFilePicker';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { countAnswers } from '@/models/auditAnswers';
import { listFileUrls } from '@/services/database/files';
import type { Schemas } from '@/types/api';
import { describeProgress, getQuestionNumber } from '../appearance';
import type { AuditForm } from './auditForm';
import { QuestionCard } from './QuestionCard';

const MAX_PHOTO_COUNT = 20;

interface Props {
  form: AuditForm;
  sections: Schemas['AuditSection'][];
  sectionIndex: number;
}

export function SectionStep({ form, sections, sectionIndex }: Props): ReactElement {
  const t = useTranslate();
  const section = sections[sectionIndex];
  const { total, unanswered } = countAnswers(sections);
  const progressText = describeProgress(sections);
  const remainingPhotoCount = MAX_PHOTO_COUNT - listFileUrls([sections, form.getValues('photoUrls')]).length;
  const picker = useFilePicker({
    title: t('common.photos.add'),
    maxCount: remainingPhotoCount,
    onPicked(files) {
      const name = `sections.${sectionIndex}.questions.${form.getValues('photoQuestionIndex')}.photoUrls` as const;
      form.setValue(name, [...(form.getValues(name) ?? []), ...files.map((file) => file.url)], { shouldDirty: true });
    },
  });

  function addPhoto(questionIndex: number): void {
    if (picker.isImporting) return;
    if (remainingPhotoCount <= 0) return showToast(t('audits.errors.too_many_audit_photos'), 'danger');
    form.setValue('photoQuestionIndex', questionIndex);
    picker.open();
  }

  return (
    <View style={styles.step}>
      <SectionHeader title={section?.title ?? ''} note={progressText} />
      <ProgressBar fraction={1 - unanswered / total} label={progressText} />
      {section?.questions.map((question, index) => (
        <QuestionCard
          key={index}
          form={form}
          path={`sections.${sectionIndex}.questions.${index}`}
          question={question}
          number={getQuestionNumber(sections, sectionIndex, index)}
          onAddPhoto={() => addPhoto(index)}
        />
      ))}
      {picker.sheets}
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACING.md } });
