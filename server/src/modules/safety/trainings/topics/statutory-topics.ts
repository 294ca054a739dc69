import type { Language, Schemas } from '../../../../api.js';
import { REGULATIONS } from '../../../../regulations.js';

interface StatutoryTopic extends Omit<Schemas['TrainingTopicFields'], 'name'> {
  statutoryKind: Schemas['TrainingTopic']['statutoryKind'];
  text: Record<Language, { name: string; contents: string }>;
}

/** The topics that every organization starts with. */
export const STATUTORY_TOPICS: StatutoryTopic[] = [
  {
    statutoryKind: 'basic',
    isRequiredForAll: true,
    text: {
      en: {
        name: 'Basic safety training',
        contents: [
          'General: labour legislation, rights and duties, housekeeping, legal consequences of accidents and disease',
          'Health: occupational diseases and their prevention, biological and psychosocial risks, first aid',
          'Technical: chemical, physical and ergonomic risks, fire, work equipment, electricity, protective equipment',
        ].join('\n'),
      },
      tr: {
        name: 'Temel İSG eğitimi',
        contents: [
          'Genel konular: çalışma mevzuatı, yasal hak ve sorumluluklar, işyeri düzeni, kaza ve hastalıkların hukuki sonuçları',
          'Sağlık konuları: meslek hastalıkları ve korunma, biyolojik ve psikososyal risk etmenleri, ilk yardım',
          'Teknik konular: kimyasal, fiziksel ve ergonomik riskler, yangın, iş ekipmanları, elektrik, KKD kullanımı',
        ].join('\n'),
      },
    },
  },
  {
    statutoryKind: 'induction',
    isRequiredForAll: true,
    durationHours: REGULATIONS.inductionHours,
    text: {
      en: { name: 'Induction', contents: 'Hazards of the job, workplace rules, emergency exits, protective equipment' },
      tr: {
        name: 'İşe başlama eğitimi',
        contents: 'İşe özgü tehlikeler, işyeri kuralları, acil çıkışlar, KKD kullanımı',
      },
    },
  },
  {
    statutoryKind: 'emergency',
    text: {
      en: { name: 'Fire and evacuation', contents: 'The emergency plan, extinguishers, search and rescue, evacuation' },
      tr: { name: 'Yangın ve tahliye', contents: 'Acil durum planı, söndürücü kullanımı, arama ve kurtarma, tahliye' },
    },
  },
  {
    statutoryKind: 'firstAid',
    text: {
      en: { name: 'First aid', contents: 'Basic life support, bleeding, burns, fractures, poisoning' },
      tr: { name: 'İlk yardım', contents: 'Temel yaşam desteği, kanamalar, yanıklar, kırıklar, zehirlenmeler' },
    },
  },
];
