import { saveBrand, saveTrademark } from '../../src/modules/brand/service.js';
import { REGULATIONS } from '../../src/regulations.js';
import { addToCalendarDate } from '../../src/utils/dates.js';
import { createAs, type Demo, getRelativeDate, uploadAs, writeAs } from './demo.js';

const TRADEMARKS = [
  { name: 'Marsol', serialNo: '014382', classes: '1, 2', daysUntilRenewal: 41 },
  { name: 'Marmara Kimya', serialNo: '067215', classes: '1, 2, 35', daysUntilRenewal: 820 },
  { name: 'Pasdur', serialNo: '102947', classes: '2', daysUntilRenewal: 2410 },
];

export async function seedBrand(demo: Demo): Promise<void> {
  const logoUrl = await uploadAs(demo, 'admin', 'logo.png');
  await writeAs(demo, 'admin', (context) =>
    saveBrand(context, demo.orgId, {
      logoUrl,
      accentColor: '#0f766e',
      footerText: 'Kontrollü dokümandır; izinsiz çoğaltılamaz.',
      updatedAt: context.now.toISOString(),
    }),
  );

  for (const { serialNo, daysUntilRenewal, ...fields } of TRADEMARKS) {
    const renewalAt = getRelativeDate(daysUntilRenewal);
    const filedAt = addToCalendarDate(renewalAt, -REGULATIONS.trademarkTermYears, 'year');
    const registrationNo = `${filedAt.slice(0, 4)}/${serialNo}`;
    await createAs(demo, 'admin', saveTrademark, { ...fields, registrationNo, filedAt, renewalAt });
  }
}
