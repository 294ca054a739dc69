import { randomUUID } from 'node:crypto';
import { saveAction } from '../../src/modules/actions/service.js';
import { completeAction, verifyAction } from '../../src/modules/actions/workflow.js';
import { closeIncident, investigateIncident, recordSgkNotice } from '../../src/modules/incidents/commands.js';
import { upsertIncident } from '../../src/modules/incidents/queries.js';
import { calculateSgkDueDate } from '../../src/modules/incidents/sgk-deadline.js';
import { getMonthStart } from '../../src/modules/insights/period.js';
import { insertScoreSnapshot } from '../../src/modules/insights/scores/queries.js';
import { saveWorkedHours } from '../../src/modules/insights/worked-hours/service.js';
import type { WriteContext } from '../../src/sync/context.js';
import { createRecordEdit } from '../../src/sync/records.js';
import { addToCalendarDate } from '../../src/utils/dates.js';
import { type Demo, type DemoUnitName, getRelativeDate, getRelativeInstant, writeAs } from './demo.js';

const PAST_INCIDENTS: [dayOffset: number, unit: DemoUnitName, description: string, lostDays?: number][] = [
  [-52, 'filling', 'Dolum nozulu bidon yerleşmeden açıldı; ürün zemine döküldü.'],
  [-63, 'warehouse', 'Transpalet, rampa kenarında frensiz bırakıldığı için kaydı.'],
  [-88, 'maintenance', 'Taşlama kıvılcımları yağlı bezlerin bulunduğu kovaya sıçradı.'],
  [-118, 'warehouse', 'Forklift çatalı raf ayağına sürttü.'],
  [-126, 'filling', 'Kapak sıkma makinesinin koruyucusu açıkken hat çalıştırıldı.'],
  [-171, 'tankFarm', 'Tanker, topraklama maşası takılmadan boşaltmaya hazırlandı.'],
  [-178, 'maintenance', 'Bakım ustasının koluna, basıncı boşaltılmamış hattan sıcak su sıçradı.', 6],
  [-232, 'laboratory', 'Etiketsiz numune şişesi tezgâhtan düştü.'],
  [-268, 'warehouse', 'Şarj alanında açıkta kalan kabloya bir çalışanın ayağı takıldı.'],
  [-301, 'tankFarm', 'Seviye göstergesi takılı kaldığı için T-2 tankı taşma sınırına geldi.'],
];

const CLOSED_ACTIONS: [dayOffset: number, durationDays: number, unit: DemoUnitName, description: string][] = [
  [-51, 19, 'filling', 'Dolum nozuluna bidon algılama sensörü takılacak'],
  [-62, 4, 'warehouse', 'Rampa kenarına tekerlek takozu konulacak'],
  [-87, 2, 'maintenance', 'Yağlı bezler için kapaklı metal kutu alınacak'],
  [-117, 26, 'warehouse', 'Raf ayaklarına çarpma koruyucusu takılacak'],
  [-177, 12, 'maintenance', 'Hat açma işleri için kilitleme ve etiketleme talimatı yazılacak'],
  [-300, 58, 'tankFarm', 'T-2 tankına bağımsız yüksek seviye alarmı kurulacak'],
];

/** The overdue items of each past month, newest first. */
const ITEM_COUNTS = [4, 3, 4, 6, 5, 7, 8, 7, 9, 11, 12];

function backdateContext(context: WriteContext, dayOffset: number): WriteContext {
  return { ...context, now: new Date(getRelativeInstant(dayOffset, '10:30')) };
}

/** Skips `saveIncident`, which would notify and mail everyone about events that are months old. */
async function seedPastIncidents(demo: Demo, context: WriteContext): Promise<void> {
  for (const [dayOffset, unit, description, lostDays] of PAST_INCIDENTS) {
    const pastContext = backdateContext(context, dayOffset);
    const edit = createRecordEdit(pastContext);
    await upsertIncident(pastContext, edit, {
      type: lostDays ? 'accident' : 'nearMiss',
      description,
      lostDays,
      unitId: demo.unitIds[unit],
      occurredAt: pastContext.now.toISOString(),
      sgkDueAt: lostDays ? calculateSgkDueDate(getRelativeDate(dayOffset)) : null,
    });
    if (lostDays) {
      await recordSgkNotice(pastContext, edit.id, { sgkReference: '41-6518402' });
      await investigateIncident(pastContext, edit.id, {
        rootCauseCategory: 'procedure',
        rootCause: 'Hat açma işleri için yazılı bir talimat yoktu.',
      });
    }
    await closeIncident(pastContext, edit.id);
  }
}

async function seedClosedActions(demo: Demo, context: WriteContext): Promise<void> {
  for (const [dayOffset, durationDays, unit, description] of CLOSED_ACTIONS) {
    const id = randomUUID();
    await saveAction(backdateContext(context, dayOffset), id, {
      module: 'safety',
      description,
      unitId: demo.unitIds[unit],
      ownerUserId: demo.userIds.safety,
      dueAt: getRelativeDate(dayOffset + 30),
      updatedAt: context.now.toISOString(),
    });
    const closingContext = backdateContext(context, dayOffset + durationDays);
    await completeAction(closingContext, id);
    await verifyAction(closingContext, id);
  }
}

async function seedWorkedHours({ unitIds }: Demo, context: WriteContext): Promise<void> {
  const updatedAt = context.now.toISOString();
  for (let age = 1; age <= 12; age++) {
    const month = addToCalendarDate(getMonthStart(getRelativeDate(0)), -age, 'month');
    const hoursPerEmployee = 172 + ((age * 7) % 19);
    await saveWorkedHours(context, randomUUID(), {
      month,
      unitId: unitIds.gebze,
      hours: 40 * hoursPerEmployee,
      updatedAt,
    });
    await saveWorkedHours(context, randomUUID(), {
      month,
      unitId: unitIds.izmir,
      hours: 5 * hoursPerEmployee,
      updatedAt,
    });
  }
}

export async function seedInsights(demo: Demo): Promise<void> {
  await writeAs(demo, 'safety', (context) => seedPastIncidents(demo, context));
  await writeAs(demo, 'safety', (context) => seedClosedActions(demo, context));
  await writeAs(demo, 'hr', (context) => seedWorkedHours(demo, context));
  for (const [index, count] of ITEM_COUNTS.entries()) {
    await insertScoreSnapshot(demo.runtime.database, demo.orgId, {
      date: addToCalendarDate(getRelativeDate(0), -1 - index, 'month'),
      itemGroups: [{ unitId: demo.unitIds.gebze, holderUnitIds: null, count }],
    });
  }
}
