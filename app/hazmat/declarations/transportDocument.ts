import { translateKey as t } from '@/locales/i18n';
import { findRegulations } from '@/models/regulations';
import type { Declaration } from '@/models/transportDeclarations';
import type { Replica } from '@/services/database/replica';
import { buildHtml, type Markup } from '@/services/reports/html';
import {
  renderBadge,
  renderFacts,
  renderSection,
  renderSignatureLines,
  renderTable,
  type Report,
} from '@/services/reports/layout';
import type { Schemas } from '@/types/api';
import { calculateExemption, calculateLoadPoints, formatDocumentLine, isCountedByMass, listLoads } from '@/utils/adr';
import { formatDate, formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { formatPackages, formatQuantity } from '../adr/goodsText';
import { formatRouteAddress, formatTripTime } from './tripText';

function renderParties(declaration: Declaration): Markup {
  return renderTable(
    ['', t('declarations.consignor'), t('declarations.consignee')],
    [
      [t('declarations.document.name'), declaration.consignorName, declaration.consigneeName],
      [
        t('declarations.document.address'),
        formatRouteAddress(declaration, 'origin'),
        formatRouteAddress(declaration, 'destination'),
      ],
      [t('declarations.document.taxNo'), declaration.consignorTaxNo, declaration.consigneeTaxNo],
    ],
  );
}

/** A vehicle that uses the exemption must state its quantity and points per transport category. */
function renderCategoryTotals(loads: Schemas['TransportLoad'][], rules: Schemas['AdrRules']): Markup {
  const categories = [...new Set(loads.map((load) => load.transportCategory))].sort();
  const rows = categories.map((category) => {
    const totals = { kilograms: 0, litres: 0, points: 0 };
    for (const load of loads.filter(({ transportCategory }) => transportCategory === category)) {
      if (isCountedByMass(load)) totals.kilograms += load.quantityKg;
      else totals.litres += load.quantityLitres ?? 0;
      totals.points += calculateLoadPoints(load, rules);
    }
    const quantities = [
      totals.litres > 0 && `${formatNumber(totals.litres)} L`,
      totals.kilograms > 0 && `${formatNumber(totals.kilograms)} kg`,
    ];
    return [category, quantities.filter(Boolean).join(' + '), formatNumber(totals.points)];
  });
  return renderTable(
    [t('hazmat.fields.transportCategory'), t('declarations.quantity'), t('declarations.points')],
    rows,
  );
}

function renderExemption(declaration: Declaration, rules: Schemas['AdrRules']): Markup {
  const { outcome, points } = calculateExemption(declaration, rules);
  const values = { points: formatNumber(points ?? 0), limit: formatNumber(rules.maxExemptPoints) };
  return renderSection(
    'ADR 1.1.3.6',
    points !== null && renderCategoryTotals(listLoads(declaration), rules),
    buildHtml`<p>${t(`declarations.exemptionExplanations.${outcome}`, values)}</p>`,
  );
}

function isDocumentComplete(declaration: Declaration): boolean {
  const { consignorName, consigneeName, originAddress, destinationAddress, transportMode } = declaration;
  const hasCompleteLoads = listLoads(declaration).every(
    (load) =>
      load.shippingName && load.adrClass && (transportMode !== 'packages' || (load.packageCount && load.packageType)),
  );
  return hasCompleteLoads && [consignorName, consigneeName, originAddress, destinationAddress].every(Boolean);
}

export async function buildTransportDocument(replica: Replica, declaration: Declaration): Promise<Report> {
  const rules = (await findRegulations(replica))?.adr;
  const vehicle = joinParts(declaration.vehiclePlate, declaration.trailerPlate);
  return {
    title: t('declarations.document.title'),
    subtitle: joinParts(vehicle, formatDate(declaration.departAt)),
    body: [
      !isDocumentComplete(declaration) &&
        buildHtml`<p>${renderBadge(t('declarations.document.incomplete'), 'warning')}</p>`,
      renderParties(declaration),
      renderSection(
        t('declarations.document.goods'),
        renderTable(
          [t('declarations.document.description'), t('declarations.packaging'), t('declarations.quantity')],
          listLoads(declaration).map((load) => [formatDocumentLine(load), formatPackages(load), formatQuantity(load)]),
        ),
      ),
      rules && renderExemption(declaration, rules),
      renderSection(
        t('declarations.document.trip'),
        renderFacts([
          [t('declarations.vehicle'), vehicle],
          [t('declarations.fields.transportMode'), t(`declarations.modes.${declaration.transportMode}`)],
          [t('declarations.driver'), declaration.driverName],
          [t('declarations.fields.departAt'), formatTripTime(declaration.departAt)],
          [t('declarations.fields.arriveAt'), declaration.arriveAt && formatTripTime(declaration.arriveAt)],
          [t('declarations.reference'), declaration.remoteRef],
        ]),
      ),
      renderSignatureLines([
        { role: t('declarations.consignor'), name: declaration.consignorName },
        { role: t('declarations.driver'), name: declaration.driverName },
        { role: t('declarations.consignee'), name: declaration.consigneeName },
      ]),
    ],
  };
}
