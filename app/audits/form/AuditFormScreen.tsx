import { type ReactElement, useState } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import type { FieldMessages } from '@/hooks/form/schemaResolver';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { translateKey } from '@/locales/i18n';
import { countAnswers } from '@/models/auditAnswers';
import { buildAuditSave, listRefusedActions, NEW_AUDIT_DRAFT_PREFIX } from '@/models/audits';
import type { Checklist } from '@/models/checklists';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { RouteList, ScreenProps } from '@/types/navigation';
import { addToDate, getToday } from '@/utils/dates';
import { createId } from '@/utils/ids';
import type { AuditValues } from './auditForm';
import { ChecklistAuditForm } from './ChecklistAuditForm';
import { QuickAuditForm } from './QuickAuditForm';

const QUICK_RESULT_INTERVAL_MONTHS = 3;

interface Props {
  target: EditTarget<'audit'>;
  params: RouteList['AuditForm'];
  checklist: Checklist | null;
  refusedActions: Schemas['NewAction'][];
}

function validateAudit({ result, findings, sections, date, nextDueAt }: AuditValues): FieldMessages {
  return {
    findings: sections.length === 0 && result === 'findings' && !findings && translateKey('common.errors.required'),
    nextDueAt: nextDueAt !== null && nextDueAt <= date && translateKey('audits.nextDueBeforeDate'),
  };
}

function getResult({ sections, result }: Pick<AuditValues, 'sections' | 'result'>): AuditValues['result'] {
  if (sections.length === 0) return result;
  return countAnswers(sections).fail > 0 ? 'findings' : 'pass';
}

function AuditEditor({ target, params, checklist, refusedActions }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const defaultUnitId = useDefaultUnitId();
  const { module = 'safety', unitId = checklist?.unitId ?? defaultUnitId, title = null } = params;
  const intervalMonths = checklist ? checklist.intervalMonths : QUICK_RESULT_INTERVAL_MONTHS;

  const form = useRecordForm<AuditValues>({
    target,
    schemaName: 'AuditSubmission',
    defaultValues: {
      module,
      unitId,
      title: checklist?.name ?? title,
      checklistId: checklist?.id ?? null,
      sections: checklist?.sections ?? [],
      date: getToday(),
      nextDueAt: intervalMonths === null ? null : addToDate(getToday(), intervalMonths, 'month'),
      result: 'pass',
      findings: null,
      photoUrls: [],
      lat: null,
      lng: null,
      actions: refusedActions,
      stepIndex: Number(target.draft?.values.stepIndex ?? 0),
      photoQuestionIndex: Number(target.draft?.values.photoQuestionIndex ?? 0),
    },
    validate: validateAudit,
    onSubmit: ({ stepIndex, photoQuestionIndex, actions, ...fields }) =>
      queueWrite(buildAuditSave(target, { ...fields, result: getResult(fields) }, actions)),
    onSaved: params.id ? undefined : () => navigation.popTo('AuditDetail', { id: target.id }),
  });
  const shouldLocateOnOpen = !target.existing && !target.draft;

  return form.getValues('sections').length > 0 ? (
    <ChecklistAuditForm form={form} shouldLocateOnOpen={shouldLocateOnOpen} />
  ) : (
    <QuickAuditForm form={form} shouldLocateOnOpen={shouldLocateOnOpen} />
  );
}

export function AuditFormScreen({ route: { params } }: ScreenProps<'AuditForm'>): ReactElement {
  const t = useTranslate();
  const [newDraftKey] = useState(() => params.draftKey ?? NEW_AUDIT_DRAFT_PREFIX + createId());
  const checklistQuery = useRecord('checklist', params.checklistId);
  const actionQuery = useReplicaQuery(listRefusedActions, params.id ?? null);
  const checklist = checklistQuery.data;
  const refusedActions = actionQuery.data;
  const title = t('audits.audit');

  if (checklist === undefined) return <FallbackScreen title={title} leading="close" query={checklistQuery} />;
  if (!refusedActions) return <FallbackScreen title={title} leading="close" query={actionQuery} />;
  return (
    <EditTargetLoader
      type="audit"
      id={params.id}
      draftKey={params.id ? `audit:${params.id}` : newDraftKey}
      title={title}
    >
      {(target) => (
        <AuditEditor target={target} params={params} checklist={checklist} refusedActions={refusedActions} />
      )}
    </EditTargetLoader>
  );
}
