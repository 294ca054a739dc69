import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import type { Material } from '@/models/materials';
import { joinParts } from '@/utils/text';
import { ClassDiamond } from '../adr/ClassDiamond';
import { formatClassification, formatStoredQuantity } from '../adr/goodsText';
import { SafetyDataSheetBadge } from './SafetyDataSheetBadge';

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
          {material.tradeName ? <Typography variant="caption">{material.tradeName}</Typography> : null}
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
