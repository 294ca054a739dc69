import type { ReportContext } from '@/hooks/useReports';
import { translateKey as t } from '@/locales/i18n';
import { type Action, listSourceActions } from '@/models/actions';
import { type Audit, getAuditTitle } from '@/models/audits';
import { getMemberNames } from '@/models/members';
import { renderActionTable } from '@/services/reports/actions';
import { buildHtml, type Content } from '@/services/reports/html';
import {
  renderBadge,
  renderFacts,
  renderPhotos,
  renderSection,
  renderSignatureLines,
  renderTable,
  type Report,
} from '@/services/reports/layout';
import type { Schemas } from '@/types/api';
import { formatCoordinates, formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { ANSWER_APPEARANCE, describeAnswers, getQuestionNumber, getScoreTone, RESULT_APPEARANCE } from './appearance';

async function renderQuestion(
  { loadImages }: ReportContext,
  question: Schemas['AuditQuestion'],
  actions: Action[],
): Promise<Content> {
  const action = actions.find(({ id }) => id === question.actionId);
  return [
    question.text,
    question.note && buildHtml`<div class="muted">${t('audits.note')}: ${question.note}</div>`,
    action && buildHtml`<div class="muted">${t('audits.action')}: ${action.description}</div>`,
    renderPhotos(await loadImages(question.photoUrls ?? [])),
  ];
}

async function renderAnswers(context: ReportContext, { sections }: Audit, actions: Action[]): Promise<Content> {
  const tables: Content[] = [];
  for (const [sectionIndex, { title, questions }] of sections.entries()) {
    const rows = await Promise.all(
      questions.map(async (question, index) => [
        getQuestionNumber(sections, sectionIndex, index),
        await renderQuestion(context, question, actions),
        renderBadge(t(`audits.answers.${question.answer}`), ANSWER_APPEARANCE[question.answer].tone),
      ]),
    );
    tables.push(renderSection(title, renderTable(['#', t('audits.question'), t('audits.answer')], rows, [7, 78, 15])));
  }
  return tables;
}

/** Reads the audit's own copy of the questions, so editing the checklist does not change the report. */
export async function buildAuditReport(context: ReportContext, audit: Audit): Promise<Report> {
  const { replica, loadImages } = context;
  const { result, score, findings, nextDueAt, photoUrls } = audit;
  const memberNames = await getMemberNames(replica);
  const actions = await listSourceActions(replica, [audit.id]);
  const unitName = (await replica.findRecord('unit', audit.unitId))?.name ?? t('common.wholeOrganization');
  const auditorName = memberNames[audit.createdBy];

  return {
    title: t('audits.reportTitle'),
    subtitle: joinParts(getAuditTitle(audit), t(`shell.modules.${audit.module}.title`)),
    body: [
      renderFacts([
        [t('audits.fields.unitId'), unitName],
        [t('audits.fields.date'), formatDate(audit.date)],
        [t('audits.auditor'), auditorName],
        [t('audits.fields.result'), renderBadge(t(`audits.results.${result}`), RESULT_APPEARANCE[result].tone)],
        [t('audits.fields.score'), score !== null && renderBadge(t('audits.percent', { score }), getScoreTone(score))],
        [t('audits.fields.sections'), describeAnswers(audit.sections)],
        [t('audits.fields.nextDueAt'), nextDueAt && formatDate(nextDueAt)],
        [t('common.location.title'), formatCoordinates(audit)],
      ]),
      findings && renderSection(t('audits.fields.findings'), buildHtml`<p>${findings}</p>`),
      actions.length > 0 && renderSection(t('audits.fields.actions'), renderActionTable(actions, memberNames)),
      await renderAnswers(context, audit, actions),
      photoUrls.length > 0 && renderSection(t('common.photos.title'), renderPhotos(await loadImages(photoUrls))),
      renderSignatureLines([{ role: t('audits.auditor'), name: auditorName }, { role: t('audits.unitManager') }]),
    ],
  };
}
