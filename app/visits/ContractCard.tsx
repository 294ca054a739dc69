import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { CHART_FILLS } from '@/constants/palette';
import { useUnitNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import {
  type Contract,
  findMonthMinutes,
  formatContractKind,
  getContractState,
  type MonthMinutes,
} from '@/models/contracts';
import { getExpiryState } from '@/models/expiry';
import { countDaysUntil, getToday } from '@/utils/dates';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';

function TermBadge({ contract }: { contract: Contract }): ReactElement {
  const t = useTranslate();
  const state = getContractState(contract, getToday());
  if (state === 'upcoming')
    return <Badge tone="info" label={t('contracts.startsOn', { date: formatDay(contract.startAt) })} />;
  if (state === 'ended') return <Badge label={t('contracts.endedOn', { date: formatDay(contract.endAt) })} />;
  const count = countDaysUntil(contract.endAt);
  return (
    <Badge
      icon="time-outline"
      tone={getExpiryState(contract.endAt) === 'expiring' ? 'warning' : 'success'}
      label={count === 0 ? t('contracts.lastDay') : t('contracts.daysLeft', { count })}
    />
  );
}

interface MinutesBarProps {
  label: string;
  month: MonthMinutes;
  /** No more minutes can be delivered, so any that are missing are a shortfall. */
  isClosed?: boolean;
}

export function MinutesBar({
  label,
  month: { deliveredMinutes, owedMinutes },
  isClosed,
}: MinutesBarProps): ReactElement {
  const t = useTranslate();
  const missingMinutes = owedMinutes - deliveredMinutes;
  const incompleteColor = isClosed ? CHART_FILLS.warning : undefined;
  return (
    <View style={styles.minutes}>
      <Row>
        <Fill>
          <Typography variant="caption" tone="neutral">
            {label}
          </Typography>
        </Fill>
        <Typography variant="label">{t('contracts.minutesDelivered', { deliveredMinutes, owedMinutes })}</Typography>
      </Row>
      <ProgressBar
        label={label}
        fraction={deliveredMinutes / owedMinutes}
        color={missingMinutes > 0 ? incompleteColor : CHART_FILLS.success}
      />
      {isClosed && missingMinutes > 0 && (
        <Typography variant="label" tone="warning">
          {t('contracts.shortfall', { minutes: missingMinutes })}
        </Typography>
      )}
    </View>
  );
}

export function ContractCard({ contract, onPress }: { contract: Contract; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const firm = useRecord('firm', contract.firmId).data;
  const today = getToday();
  const month = findMonthMinutes(contract, today);

  return (
    <Card onPress={onPress}>
      <Row isWrapping>
        <TermBadge contract={contract} />
        <SyncBadge state={contract.syncState} />
      </Row>
      <View>
        <Typography variant="subheading">{formatContractKind(contract.kind)}</Typography>
        <Typography variant="caption" tone="neutral">
          {joinParts(firm?.name, getUnitName(contract.unitId))}
        </Typography>
      </View>
      {month && getContractState(contract, today) === 'active' && (
        <MinutesBar label={t('contracts.thisMonth')} month={month} />
      )}
      {!month && (
        <Typography variant="caption" tone="neutral">
          {t('contracts.minutesAfterSync')}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ minutes: { gap: 6, paddingVertical: SPACING.xs } });
