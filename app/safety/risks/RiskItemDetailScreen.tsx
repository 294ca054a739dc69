import type { ReactElement } from 'react';
import { LinkedActions } from '@/components/LinkedActions';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { RiskAnalysisDetail } from '@/models/riskAnalyses';
import { buildRiskItemDeletion, findItemAndAnalysis, getItemSource, type RiskItem } from '@/models/riskItems';
import { getStageFactors, type RiskStage, STAGE_FIELDS } from '@/models/riskScales';
import type { ScreenProps } from '@/types/navigation';
import { joinParts } from '@/utils/text';
import { getDisplayStatus } from './appearance';
import { RatingSummary } from './RatingSummary';

interface Props {
  item: RiskItem;
  analysis: RiskAnalysisDetail;
}

function RatingCard({ item, analysis, stage }: Props & { stage: RiskStage }): ReactElement | null {
  const t = useTranslate();
  const names = STAGE_FIELDS[stage];
  const score = item[names.score];
  const level = item[names.level];
  if (!score || !level) return null;
  return (
    <Card>
      <RatingSummary
        title={t(`risks.itemFields.${names.score}`)}
        method={analysis.method}
        factors={getStageFactors(item, stage)}
        rating={{ score, level }}
      />
    </Card>
  );
}

function RiskItemDetail({ item, analysis }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('risk:write', analysis) && analysis.status === 'draft';
  const { id, controls, photoUrls, syncState } = item;

  return (
    <DetailLayout
      title={t('risks.itemFields.hazard')}
      subtitle={analysis.name}
      type="riskItem"
      record={item}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('RiskItemForm', { id })}
      deletion={buildRiskItemDeletion(item)}
    >
      <Card>
        {syncState !== 'synced' && (
          <Row>
            <SyncBadge state={syncState} />
          </Row>
        )}
        <Typography selectable variant="subheading">
          {item.hazard}
        </Typography>
        {controls ? (
          <Typography selectable tone="neutral">
            {t('risks.items.controlsLine', { controls })}
          </Typography>
        ) : null}
        {photoUrls.length > 0 && <PhotoGrid urls={photoUrls} />}
      </Card>
      <RatingCard item={item} analysis={analysis} stage="initial" />
      <RatingCard item={item} analysis={analysis} stage="residual" />
      <LinkedActions source={getItemSource(id, analysis.unitId)} sourceIds={item.revisionIds} />
      <RowGroup>
        <ListRow
          icon="analytics-outline"
          title={analysis.name}
          subtitle={joinParts(
            t('risks.revision', { number: analysis.revision }),
            t(`risks.statuses.${getDisplayStatus(analysis)}`),
          )}
          onPress={() => navigation.push('RiskAnalysisDetail', { id: analysis.id })}
        />
      </RowGroup>
    </DetailLayout>
  );
}

export function RiskItemDetailScreen({ route }: ScreenProps<'RiskItemDetail'>): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(findItemAndAnalysis, route.params);
  return query.data?.item ? (
    <RiskItemDetail item={query.data.item} analysis={query.data.analysis} />
  ) : (
    <FallbackScreen title={t('risks.itemFields.hazard')} query={query} />
  );
}
