import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import type { Material } from '@/models/materials';
import { formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { ClassDiamond } from '../adr/ClassDiamond';
import { formatClassification } from '../adr/goodsText';
import { SafetyDataSheetBadge } from './SafetyDataSheetBadge';

export function formatStoredQuantity({ storedQuantity, storedQuantityUnit }: Material): string | null {
  return typeof storedQuantity === 'number' ? `${formatNumber(storedQuantity)} ${storedQuantityUnit}` : null;
}

export function MaterialCard({ material }: { material: Material }): ReactElement {
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();

  return (
    <Card onPress={() => navigation.navigate('MaterialDetail', { id: material.id })}>
      <Row gap="md">
        <ClassDiamond adrClass={material.adrClass} size={60} />
        <Fill style={styles.text}>
          <Row>
            <Fill>
              <Typography variant="bodyStrong" numberOfLines={2}>
                {material.shippingName}
              </Typography>
            </Fill>
            <Typography variant="label">{formatStoredQuantity(material)}</Typography>
          </Row>
          <Typography variant="caption" tone="neutral">
            {joinParts(`UN ${material.unNumber}`, formatClassification(material))}
          </Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(getUnitName(material.unitId), material.storageLocation)}
          </Typography>
          <Row isWrapping gap="xs">
            <SafetyDataSheetBadge material={material} />
            <SyncBadge state={material.syncState} />
          </Row>
        </Fill>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: 3 } });
