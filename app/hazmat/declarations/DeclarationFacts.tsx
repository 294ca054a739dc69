import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { Declaration } from '@/models/transportDeclarations';
import { joinParts } from '@/utils/text';
import { formatClassification, formatPackages, formatQuantity, getGoodsName } from '../adr/goodsText';
import { OrangePlate } from '../adr/OrangePlate';
import { ExemptionBadge } from './ExemptionStatus';
import { formatRoute, formatTripTime } from './tripText';

export function DeclarationFacts({ declaration }: { declaration: Declaration }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { remoteRef, transportMode, arriveAt, additionalLoads, unitId } = declaration;
  const optionalFacts = [
    { label: t('declarations.route'), value: formatRoute(declaration) },
    { label: t('declarations.fields.arriveAt'), value: arriveAt && formatTripTime(arriveAt) },
    {
      label: t('declarations.packaging'),
      value: transportMode === 'packages' ? formatPackages(declaration) : t(`declarations.modes.${transportMode}`),
    },
    { label: t('declarations.driver'), value: declaration.driverName },
    { label: t('declarations.consignor'), value: declaration.consignorName },
    { label: t('declarations.consignee'), value: declaration.consigneeName },
    { label: t('common.unit'), value: unitId && getUnitName(unitId) },
  ];

  return (
    <>
      <RowGroup>
        {remoteRef && <FactRow label={t('declarations.reference')} value={remoteRef} />}
        <FactRow label={t('declarations.quantity')} value={formatQuantity(declaration)} />
        <FactRow
          label={t(additionalLoads.length > 0 ? 'declarations.pointsOfAllLoads' : 'declarations.points')}
          value={<ExemptionBadge shipment={declaration} />}
        />
        <FactRow
          label={t('declarations.vehicle')}
          value={joinParts(declaration.vehiclePlate, declaration.trailerPlate)}
        />
        <FactRow label={t('declarations.fields.departAt')} value={formatTripTime(declaration.departAt)} />
        {optionalFacts.map((fact) => fact.value && <FactRow key={fact.label} {...fact} />)}
      </RowGroup>
      {additionalLoads.length > 0 && <SectionHeader title={t('declarations.fields.additionalLoads')} />}
      <RowGroup>
        {additionalLoads.map((load, index) => (
          <ListRow
            key={index}
            leading={<OrangePlate unNumber={load.unNumber} width={64} />}
            title={getGoodsName(load)}
            subtitle={[formatClassification(load), joinParts(formatQuantity(load), formatPackages(load))]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
      </RowGroup>
    </>
  );
}
