import { type ReactElement, useState } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { Declaration } from '@/models/transportDeclarations';
import { joinParts } from '@/utils/text';
import { formatClassification, formatPackages, formatQuantity, getGoodsName } from '../adr/goodsText';
import { OrangePlate } from '../adr/OrangePlate';
import { ExemptionBadge } from './ExemptionStatus';
import { formatRoute, formatRouteAddress, formatTripTime } from './tripText';

/** The entered details beyond the main facts, collapsed at first. */
function FurtherFacts({ declaration }: { declaration: Declaration }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const [isOpen, setIsOpen] = useState(false);
  const { transportMode, arriveAt, unitId } = declaration;
  const facts = [
    { label: t('declarations.fields.arriveAt'), value: arriveAt && formatTripTime(arriveAt) },
    { label: t('declarations.fields.transportMode'), value: t(`declarations.modes.${transportMode}`) },
    { label: t('declarations.packaging'), value: formatPackages(declaration) },
    { label: t('declarations.driver'), value: declaration.driverName },
    { label: t('declarations.consignor'), value: declaration.consignorName },
    { label: t('declarations.fields.originAddress'), value: formatRouteAddress(declaration, 'origin') },
    { label: t('declarations.consignee'), value: declaration.consigneeName },
    { label: t('declarations.fields.destinationAddress'), value: formatRouteAddress(declaration, 'destination') },
    { label: t('common.unit'), value: getUnitName(unitId) },
  ];

  if (isOpen) return <RowGroup>{facts.map((fact) => fact.value && <FactRow key={fact.label} {...fact} />)}</RowGroup>;
  return (
    <Row>
      <TextButton label={t('common.form.moreDetails')} icon="chevron-down" onPress={() => setIsOpen(true)} />
    </Row>
  );
}

export function DeclarationFacts({ declaration }: { declaration: Declaration }): ReactElement {
  const t = useTranslate();
  const { remoteRef, additionalLoads } = declaration;
  const route = formatRoute(declaration);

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
        {route && <FactRow label={t('declarations.route')} value={route} />}
      </RowGroup>
      <FurtherFacts declaration={declaration} />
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
