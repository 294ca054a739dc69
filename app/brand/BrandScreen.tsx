import type { ReactElement } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useOperation } from '@/hooks/useOperation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { translateKey } from '@/locales/i18n';
import { getLetterhead } from '@/models/letterhead';
import { renderSection, type Report } from '@/services/reports/layout';
import type { ScreenProps } from '@/types/navigation';
import { LetterheadPreview } from './LetterheadPreview';

async function buildSampleReport(): Promise<Report> {
  return {
    title: translateKey('brand.sample.title'),
    body: renderSection(translateKey('brand.title'), translateKey('brand.introduction')),
  };
}

export function BrandScreen({ navigation }: ScreenProps<'Brand'>): ReactElement {
  const t = useTranslate();
  const { sharePdf } = useReports();
  const brand = useRecord('brand', useMembership().orgId).data;
  const query = useReplicaQuery(getLetterhead);
  const sharing = useOperation(() => sharePdf(buildSampleReport));
  if (!query.data) return <FallbackScreen title={t('brand.title')} query={query} />;

  const syncState = brand?.syncState ?? 'synced';
  return (
    <Screen
      title={t('brand.title')}
      footer={
        <Button
          label={t('brand.edit')}
          icon="create-outline"
          onPress={() => navigation.navigate('BrandForm', { id: brand?.id })}
        />
      }
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <Row isWrapping>
          <Typography tone="neutral">{t('brand.introduction')}</Typography>
          <SyncBadge state={syncState} />
        </Row>
        <LetterheadPreview letterhead={query.data} />
        <Button
          label={t('brand.sample.share')}
          icon="share-outline"
          variant="secondary"
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
        {brand && <RecordHistory type="brand" id={brand.id} />}
      </ScreenContent>
    </Screen>
  );
}
