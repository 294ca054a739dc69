import type { Language, Schemas } from '../../../api.js';
import type { Workbook } from '../../../spreadsheets/write.js';

const KILOGRAMS_PER_TONNE = 1000;
const QUANTITY_FIELDS = ['packagesKg', 'tankKg', 'bulkKg', 'totalKg'] as const;

const LABELS = {
  en: {
    adrClass: 'ADR class',
    packagesKg: 'Packages (t)',
    tankKg: 'Tank (t)',
    bulkKg: 'Bulk (t)',
    totalKg: 'Total (t)',
    unclassified: 'No class entered',
    total: 'Total',
  },
  tr: {
    adrClass: 'ADR sınıfı',
    packagesKg: 'Ambalajlı (ton)',
    tankKg: 'Tank (ton)',
    bulkKg: 'Dökme (ton)',
    totalKg: 'Toplam (ton)',
    unclassified: 'Sınıfı girilmemiş',
    total: 'Toplam',
  },
};

interface SummaryRow {
  label: string;
  /** The classes that the row totals. */
  classes: Schemas['ClassTonnage'][];
}

function sumTonnes({ classes }: SummaryRow, field: (typeof QUANTITY_FIELDS)[number]): number {
  return classes.reduce((sum, tonnage) => sum + tonnage[field], 0) / KILOGRAMS_PER_TONNE;
}

export function buildSummaryWorkbook(
  { classes }: Schemas['TransportSummary'],
  year: number,
  language: Language,
): Workbook<SummaryRow> {
  const labels = LABELS[language];
  const classRows = classes.map((tonnage) => ({ label: tonnage.adrClass ?? labels.unclassified, classes: [tonnage] }));
  return {
    sheetName: `ADR ${year}`,
    columns: [
      { title: labels.adrClass, getValue: (row) => row.label },
      ...QUANTITY_FIELDS.map((field) => ({
        title: labels[field],
        getValue: (row: SummaryRow) => sumTonnes(row, field),
      })),
    ],
    rows: [...classRows, { label: labels.total, classes }],
  };
}
