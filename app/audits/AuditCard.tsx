import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { Audit } from '@/models/audits';
import { AuditSummary } from './AuditSummary';

export function AuditCard({ audit }: { audit: Audit }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('AuditDetail', { id: audit.id })}>
      <AuditSummary audit={audit} ringSize={56} />
      {audit.isLatest && audit.nextDueAt && (
        <Row>
          <Icon name="time-outline" size={16} />
          <Fill>
            <Typography variant="caption" tone="neutral">
              {t('audits.fields.nextDueAt')}
            </Typography>
          </Fill>
          <DueBadge dueAt={audit.nextDueAt} warningDays={7} />
        </Row>
      )}
    </Card>
  );
}
