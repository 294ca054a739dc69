import type { ReactElement } from 'react';
import { LinkedActions } from '@/components/LinkedActions';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useReports } from '@/hooks/useReports';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type Audit, buildAuditDeletion, getAuditSource } from '@/models/audits';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { formatCoordinates, formatDate } from '@/utils/format';
import { AuditAnswers } from './AuditAnswers';
import { buildAuditReport } from './auditReport';
import { AuditSummary } from './AuditSummary';

function AuditDetail({ audit }: { audit: Audit }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const { sharePdf } = useReports();
  const { id, module, checklistId, unitId, title, nextDueAt, isLatest, photoUrls } = audit;
  const canEdit = useCanEdit(`${module}Audit:write`, audit);
  const sharing = useOperation(() => sharePdf((context) => buildAuditReport(context, audit)));
  const coordinates = formatCoordinates(audit);
  const repeatAction: SheetAction = {
    label: t('audits.repeat'),
    icon: 'repeat-outline',
    onPress: () => navigation.navigate('AuditForm', { module, checklistId, unitId, title }),
  };

  return (
    <DetailLayout
      title={t('audits.audit')}
      subtitle={t(`shell.modules.${module}.title`)}
      type="audit"
      record={audit}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('AuditForm', { id })}
      deletion={buildAuditDeletion(audit)}
      actions={[canEdit && repeatAction]}
      footer={
        <Button label={t('common.sharePdf')} icon="share-outline" isBusy={sharing.isRunning} onPress={sharing.run} />
      }
    >
      {isLatest && nextDueAt && nextDueAt < getToday() && (
        <Banner
          tone="danger"
          message={t('audits.overdueNotice', { date: formatDate(nextDueAt) })}
          action={canEdit && repeatAction}
        />
      )}
      <Card>
        <AuditSummary audit={audit} ringSize={80} />
        {audit.findings ? <Typography selectable>{audit.findings}</Typography> : null}
      </Card>
      <RowGroup>
        <FactRow label={t('audits.auditor')} value={getMemberName(audit.createdBy)} />
        <FactRow
          label={t('audits.fields.nextDueAt')}
          value={isLatest ? nextDueAt && formatDate(nextDueAt) : t('audits.superseded')}
        />
        {coordinates && <FactRow label={t('common.location.title')} value={coordinates} />}
      </RowGroup>
      {audit.sections.length > 0 && <AuditAnswers sections={audit.sections} />}
      {photoUrls.length > 0 && <SectionHeader title={t('common.photos.title')} />}
      {photoUrls.length > 0 && <PhotoGrid urls={photoUrls} size={104} />}
      <LinkedActions source={getAuditSource(audit)} />
    </DetailLayout>
  );
}

export function AuditDetailScreen({ route }: ScreenProps<'AuditDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="audit" id={route.params.id} title={t('audits.audit')}>
      {(audit) => <AuditDetail audit={audit} />}
    </RecordLoader>
  );
}
