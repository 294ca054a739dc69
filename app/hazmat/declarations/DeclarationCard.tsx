import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { Declaration } from '@/models/transportDeclarations';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { formatQuantity, getGoodsName } from '../adr/goodsText';
import { OrangePlate } from '../adr/OrangePlate';
import { DeclarationStatusBadge } from './DeclarationStatusBadge';
import { formatRoute } from './tripText';

export function DeclarationCard({ declaration }: { declaration: Declaration }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, additionalLoads } = declaration;

  return (
    <Card onPress={() => navigation.navigate('DeclarationDetail', { id })}>
      <Row gap="md">
        <OrangePlate unNumber={declaration.unNumber} width={64} />
        <Fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {getGoodsName(declaration)}
          </Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(
              formatQuantity(declaration),
              additionalLoads.length > 0 && t('declarations.moreLoads', { count: additionalLoads.length }),
            )}
          </Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(declaration.vehiclePlate, formatRoute(declaration))}
          </Typography>
        </Fill>
      </Row>
      <Row isWrapping>
        <DeclarationStatusBadge declaration={declaration} />
        <SyncBadge state={declaration.syncState} />
        <Fill />
        <Typography variant="caption" tone="neutral">
          {formatDayAndTime(declaration.departAt)}
        </Typography>
      </Row>
    </Card>
  );
}
