import { REGULATIONS } from '@/server/src/regulations';
import { EXEMPTION_CASES } from '@/server/test/hazmat/exemption-cases';
import { calculateExemption, formatDocumentLine } from '@/utils/adr';

it.each(EXEMPTION_CASES)('calculates the exemption for %s', (_name, fields, isExempt, points) => {
  const exemption = calculateExemption(fields, REGULATIONS.adr);

  expect({ isExempt: exemption.outcome === 'exempt', points: exemption.points }).toEqual({ isExempt, points });
});

it('formats a transport document line in the prescribed order', () => {
  const line = formatDocumentLine({
    unNumber: '1098',
    shippingName: 'ALLYL ALCOHOL',
    adrClass: '6.1',
    subsidiaryClasses: ['3'],
    packingGroup: 'I',
    tunnelCode: 'C/D',
  });

  expect(line).toBe('UN 1098 ALLYL ALCOHOL, 6.1 (3), I, (C/D)');
});

it('keeps the leading zeros of UN 0081 in a transport document line', () => {
  expect(formatDocumentLine({ unNumber: '0081' })).toBe('UN 0081');
});
