import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import { calculateAuditScore, countAnswers } from '@/models/auditAnswers';
import type { Schemas } from '@/types/api';
import { describeAnswers, describeProgress, getScoreTone } from '../appearance';
import type { AuditForm } from './auditForm';
import { SectionLinks } from './SectionLinks';

interface Props {
  form: AuditForm;
  sections: Schemas['AuditSection'][];
  onOpenSection(sectionIndex: number): void;
}

export function ReviewStep({ form: { control }, sections, onOpenSection }: Props): ReactElement {
  const t = useTranslate();
  const { errors } = useFormState({ control });
  const counts = countAnswers(sections);
  const score = calculateAuditScore(counts);

  return (
    <>
      {errors.actions && <Banner tone="danger" message={t('audits.actionRefused')} />}
      {counts.unanswered > 0 && <Banner tone="warning" message={t('audits.unansweredNotice')} />}
      <Card>
        <Row gap="lg">
          {score !== null && <ScoreRing score={score} label={t('audits.fields.score')} tone={getScoreTone(score)} />}
          <Fill>
            <Typography variant="subheading">{describeProgress(sections)}</Typography>
            <Typography>{describeAnswers(sections)}</Typography>
            <Typography variant="caption" tone="neutral">
              {t('audits.scoreHint')}
            </Typography>
          </Fill>
        </Row>
      </Card>
      <SectionLinks sections={sections} onOpen={onOpenSection} />
      <DatePickerField control={control} name="nextDueAt" isClearable label={t('audits.fields.nextDueAt')} />
      <TextField control={control} name="findings" kind="multiline" label={t('audits.remarks')} />
    </>
  );
}
