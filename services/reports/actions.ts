import { ACTION_STATUS_TONES } from '@/constants/actions';
import { translateKey } from '@/locales/i18n';
import type { Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';
import type { Markup } from './html';
import { renderBadge, renderTable } from './layout';

const COLUMNS = ['description', 'ownerUserId', 'dueAt', 'status'] as const;

export function renderActionTable(actions: Schemas['Action'][], memberNames: Record<string, string>): Markup {
  return renderTable(
    COLUMNS.map((column) => translateKey(`actions.fields.${column}`)),
    actions.map(({ description, ownerUserId, dueAt, status }) => [
      description,
      memberNames[ownerUserId],
      formatDate(dueAt),
      renderBadge(translateKey(`actions.statuses.${status}`), ACTION_STATUS_TONES[status]),
    ]),
  );
}
