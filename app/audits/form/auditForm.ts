import type { RecordForm } from '@/hooks/form/useRecordForm';
import type { Schemas } from '@/types/api';

/** The submission, and the auditor's position in it, which the draft keeps and the server never receives. */
export interface AuditValues extends Required<Schemas['AuditSubmission']> {
  /** 0 is the set-up, then one step per section, then the review. */
  stepIndex: number;
  /** The question of the current section that opened the camera. Android may restart the app meanwhile. */
  photoQuestionIndex: number;
}

export type AuditForm = RecordForm<AuditValues>;
export type QuestionPath = `sections.${number}.questions.${number}`;
