import { translateKey as t } from '@/locales/i18n';
import { getUnitNames } from '@/models/units';
import { countDoneItems, isItemOverdue, listWorkPlanItems, type WorkPlanItem } from '@/models/workPlanItems';
import type { Replica } from '@/services/database/replica';
import type { Markup } from '@/services/reports/html';
import { renderBadge, renderSignatureLines, renderTable, type Report } from '@/services/reports/layout';
import { formatMonthName } from './months';

function renderStatus(item: WorkPlanItem): Markup {
  if (isItemOverdue(item)) return renderBadge(t('workPlan.overdue'), 'danger');
  return renderBadge(t(`workPlan.statuses.${item.status}`), item.status === 'done' ? 'success' : 'neutral');
}

export async function buildWorkPlanReport(replica: Replica, year: number): Promise<Report> {
  const items = await listWorkPlanItems(replica, year);
  const unitNames = await getUnitNames(replica);
  const headers = [
    t('workPlan.fields.month'),
    t('workPlan.fields.title'),
    t('common.unit'),
    t('workPlan.status'),
    t('workPlan.fields.notes'),
  ];
  const rows = items.map((item) => [
    formatMonthName(item.month),
    item.title,
    item.unitId ? unitNames[item.unitId] : t('common.wholeOrganization'),
    renderStatus(item),
    item.notes,
  ]);
  return {
    title: t('workPlan.reportTitle', { year }),
    subtitle: t('workPlan.progress', { done: countDoneItems(items), total: items.length }),
    body: [
      renderTable(headers, rows),
      renderSignatureLines([{ role: t('common.roles.hazmat') }, { role: t('workPlan.employer') }]),
    ],
  };
}
