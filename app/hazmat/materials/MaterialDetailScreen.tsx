import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { FileRow } from '@/components/FileRow';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { SyncBadge } from '@/components/SyncBadge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFile } from '@/hooks/useFile';
import { useUnitNames } from '@/hooks/useNames';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildMaterialDeletion, type Material } from '@/models/materials';
import type { ScreenProps } from '@/types/navigation';
import { ClassDiamond } from '../adr/ClassDiamond';
import { GoodsHeading } from '../adr/GoodsHeading';
import { formatStoredQuantity, getClassName } from '../adr/goodsText';

function SafetyDataSheetRow({ url }: { url: string }): ReactElement {
  const t = useTranslate();
  const file = useFile(url);
  const pendingText = t(file.error ? 'materials.sheetNotDownloaded' : 'common.loading');
  return (
    <FileRow
      url={url}
      title={t('materials.fields.safetyDataSheetUrl')}
      subtitle={file.data ? t('materials.sheetOffline') : pendingText}
    />
  );
}

function HazardLabels({ material }: { material: Material }): ReactElement {
  const adrClasses = [...new Set([material.adrClass, ...(material.subsidiaryClasses ?? [])])];
  return (
    <>
      {adrClasses.map((adrClass) => (
        <Row key={adrClass} gap="md">
          <ClassDiamond adrClass={adrClass} size={80} />
          <Fill>
            <Typography variant="bodyMedium">{getClassName(adrClass)}</Typography>
          </Fill>
        </Row>
      ))}
    </>
  );
}

function MaterialDetail({ material }: { material: Material }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const canEdit = useCanEdit('material:write', material);
  const canDeclare = usePermission('transportDeclaration:write');
  const { id, physicalState, safetyDataSheetUrl, safetyDataSheetReviewAt, syncState } = material;
  const openForm = (): void => navigation.navigate('MaterialForm', { id });

  return (
    <DetailLayout
      title={t('materials.detailTitle')}
      type="material"
      record={material}
      canEdit={canEdit}
      onEdit={openForm}
      deletion={buildMaterialDeletion(material)}
      footer={
        canDeclare && (
          <Button
            label={t('materials.declare')}
            onPress={() => navigation.navigate('DeclarationForm', { materialId: id })}
          />
        )
      }
    >
      <Card>
        <GoodsHeading goods={material} badge={<SyncBadge state={syncState} />} />
        <HazardLabels material={material} />
      </Card>
      {!safetyDataSheetUrl && (
        <Banner
          tone="warning"
          message={t('materials.sheetMissingMessage')}
          action={canEdit && { label: t('common.add'), onPress: openForm }}
        />
      )}
      <RowGroup>
        {safetyDataSheetUrl && <SafetyDataSheetRow url={safetyDataSheetUrl} />}
        {safetyDataSheetReviewAt && (
          <FactRow
            label={t('materials.fields.safetyDataSheetReviewAt')}
            value={<DueBadge dueAt={safetyDataSheetReviewAt} warningDays={30} />}
          />
        )}
      </RowGroup>
      <SectionHeader title={t('materials.storage')} />
      <RowGroup>
        <FactRow label={t('materials.fields.tradeName')} value={material.tradeName} />
        <FactRow label={t('common.unit')} value={getUnitName(material.unitId)} />
        <FactRow label={t('materials.fields.storageLocation')} value={material.storageLocation} />
        <FactRow label={t('materials.fields.storedQuantity')} value={formatStoredQuantity(material)} />
      </RowGroup>
      <SectionHeader title={t('materials.transport')} />
      <RowGroup>
        <FactRow label={t('hazmat.fields.transportCategory')} value={material.transportCategory?.toString()} />
        <FactRow
          label={t('hazmat.fields.physicalState')}
          value={physicalState && t(`hazmat.physicalStates.${physicalState}`)}
        />
        <FactRow label={t('hazmat.fields.uetdsUnId')} value={material.uetdsUnId} />
      </RowGroup>
    </DetailLayout>
  );
}

export function MaterialDetailScreen({ route }: ScreenProps<'MaterialDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="material" id={route.params.id} title={t('materials.detailTitle')}>
      {(material) => <MaterialDetail material={material} />}
    </RecordLoader>
  );
}
