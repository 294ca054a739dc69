import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api.js';
import { saveAudit } from '../../src/modules/audits/audits/service.js';
import { saveChecklist } from '../../src/modules/audits/checklists/service.js';
import { createAs, type Demo, getRelativeDate, uploadAs } from './demo.js';

type Finding = Omit<Schemas['AuditQuestion'], 'text'>;

const EXTINGUISHER_QUESTION = 'Tüm söndürücülerin kontrol tarihi geçerli mi?';
const BUND_QUESTION = 'Taşma havuzu boş, tahliye vanası kapalı mı?';
const PERMIT_QUESTION = 'Süren sıcak çalışmaların iş izni var mı?';
const EARTHING_QUESTION = 'Topraklama maşası doluma başlamadan bağlanıyor mu?';

function buildSections(questionsByTitle: Record<string, string[]>): Schemas['ChecklistSection'][] {
  return Object.entries(questionsByTitle).map(([title, texts]) => ({
    title,
    questions: texts.map((text) => ({ text })),
  }));
}

const SITE_TOUR: Schemas['ChecklistFields'] = {
  module: 'safety',
  name: 'Aylık saha turu',
  intervalMonths: 1,
  sections: buildSections({
    'Söndürücüler ve çıkışlar': [
      'Kaçış yolları ve çıkışlar açık mı?',
      EXTINGUISHER_QUESTION,
      'Acil durum aydınlatması çalışıyor mu?',
    ],
    'Proses güvenliği': [
      BUND_QUESTION,
      'Gaz dedektörlerinin kalibrasyonu güncel mi?',
      'Hortum ve flanşlar sızdırmaz durumda mı?',
      PERMIT_QUESTION,
    ],
    'Kişisel korunma': ['Çalışanlar gözlük ve eldiven kullanıyor mu?', 'Göz duşu çalışıyor mu?'],
  }),
};

const TANKER_FILLING: Schemas['ChecklistFields'] = {
  module: 'hazmat',
  name: 'Tanker dolum kontrolü',
  intervalMonths: 3,
  sections: buildSections({
    'Dolumdan önce': ['Sürücünün SRC 5 belgesi geçerli mi?', 'Tank kodu ürüne uygun mu?', EARTHING_QUESTION],
    'Dolumdan sonra': ['Doldurma derecesine uyulmuş mu?', 'Vana ve kapaklar kapalı mı?', 'Turuncu plakalar takılı mı?'],
  }),
};

/** Passes every question that `findingsByText` does not name. */
function answerChecklist(
  { module, name, sections }: Schemas['ChecklistFields'],
  findingsByText: Record<string, Finding>,
): Pick<Schemas['AuditFields'], 'module' | 'title' | 'result' | 'sections'> {
  return {
    module,
    title: name,
    result: 'pass',
    sections: sections.map(({ title, questions }) => ({
      title,
      questions: questions.map(({ text }) => ({ text, answer: 'pass', ...findingsByText[text] })),
    })),
  };
}

function getDates(dayOffset: number, intervalDays: number): Pick<Schemas['AuditFields'], 'date' | 'nextDueAt'> {
  return { date: getRelativeDate(dayOffset), nextDueAt: getRelativeDate(dayOffset + intervalDays) };
}

export async function seedAudits(demo: Demo): Promise<void> {
  const { unitIds, userIds } = demo;
  const siteTourId = await createAs(demo, 'safety', saveChecklist, SITE_TOUR);
  const tankerFillingId = await createAs(demo, 'hazmat', saveChecklist, TANKER_FILLING);
  const action = {
    id: randomUUID(),
    description: 'Pompa dairesindeki söndürücüleri değiştir',
    ownerUserId: userIds.ops,
    dueAt: getRelativeDate(11),
  };

  const audits: Schemas['AuditSubmission'][] = [
    {
      ...answerChecklist(SITE_TOUR, {
        [BUND_QUESTION]: { answer: 'fail', note: 'Havuzda yağmur suyu birikmiş.' },
        [PERMIT_QUESTION]: { answer: 'fail', note: 'Taşeronun kaynak izni imzasız.' },
      }),
      ...getDates(-34, 30),
      checklistId: siteTourId,
      unitId: unitIds.tankFarm,
    },
    {
      ...answerChecklist(SITE_TOUR, {
        [EXTINGUISHER_QUESTION]: {
          answer: 'fail',
          note: 'Pompa dairesindeki iki söndürücünün tarihi geçmiş.',
          photoUrls: [await uploadAs(demo, 'safety', 'tank-farm.jpg')],
          actionId: action.id,
        },
        [PERMIT_QUESTION]: { answer: 'notApplicable' },
      }),
      ...getDates(-3, 30),
      checklistId: siteTourId,
      unitId: unitIds.tankFarm,
      actions: [action],
    },
    { ...answerChecklist(SITE_TOUR, {}), ...getDates(-25, 30), checklistId: siteTourId, unitId: unitIds.filling },
    {
      ...getDates(-96, 90),
      module: 'safety',
      title: 'Raf sistemleri kontrolü',
      result: 'findings',
      findings: 'C koridorunda iki raf ayağının koruyucusu ezilmiş. Yük levhaları okunaklı.',
      unitId: unitIds.warehouse,
      photoUrls: [await uploadAs(demo, 'safety', 'warehouse.jpg')],
    },
    {
      ...answerChecklist(TANKER_FILLING, { [EARTHING_QUESTION]: { answer: 'fail', note: 'Maşanın yayı gevşemiş.' } }),
      ...getDates(-12, 90),
      checklistId: tankerFillingId,
      unitId: unitIds.tankFarm,
    },
    {
      ...getDates(-47, 90),
      module: 'hazmat',
      title: 'Ambalaj ve etiket kontrolü',
      result: 'pass',
      unitId: unitIds.izmir,
    },
  ];
  for (const audit of audits) await createAs(demo, audit.module, saveAudit, audit);
}
