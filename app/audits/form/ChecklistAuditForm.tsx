import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { TranslationKey } from '@/locales/i18n';
import { countAnswers } from '@/models/auditAnswers';
import { getAuditTitle } from '@/models/audits';
import { ReviewStep } from './ReviewStep';
import { SectionLinks } from './SectionLinks';
import { SectionStep } from './SectionStep';
import { type AuditFormProps, SiteFields } from './SiteFields';

function getSubmitLabelKey(stepIndex: number, sectionCount: number): TranslationKey {
  if (stepIndex === 0) return 'audits.toQuestions';
  if (stepIndex < sectionCount) return 'audits.nextSection';
  return stepIndex === sectionCount ? 'audits.review' : 'audits.finish';
}

export function ChecklistAuditForm({ form, shouldLocateOnOpen }: AuditFormProps): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const [title, unitId, sections, stepIndex] = useWatch({
    control: form.control,
    name: ['title', 'unitId', 'sections', 'stepIndex'],
  });
  const [hasChangedStep, setHasChangedStep] = useState(false);
  const isReview = stepIndex > sections.length;

  function openStep(index: number): void {
    setHasChangedStep(true);
    form.setValue('stepIndex', index, { shouldDirty: true });
  }
  const openSection = (sectionIndex: number): void => openStep(sectionIndex + 1);

  return (
    <FormScreen
      // Each step starts scrolled to the top.
      key={stepIndex}
      form={form}
      title={getAuditTitle({ title })}
      subtitle={getUnitName(unitId)}
      secondaryAction={stepIndex > 0 && { label: t('common.back'), onPress: () => openStep(stepIndex - 1) }}
      submitLabel={t(getSubmitLabelKey(stepIndex, sections.length))}
      isSubmitDisabled={isReview && countAnswers(sections).unanswered > 0}
      onSubmit={isReview ? form.submit : () => openStep(stepIndex + 1)}
    >
      {stepIndex === 0 && <SiteFields form={form} shouldLocateOnOpen={shouldLocateOnOpen && !hasChangedStep} />}
      {stepIndex === 0 && <SectionLinks sections={sections} onOpen={openSection} />}
      {stepIndex > 0 && !isReview && <SectionStep form={form} sections={sections} sectionIndex={stepIndex - 1} />}
      {isReview && <ReviewStep form={form} sections={sections} onOpenSection={openSection} />}
    </FormScreen>
  );
}
