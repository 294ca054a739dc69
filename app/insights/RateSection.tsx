import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findRegulations } from '@/models/regulations';
import type { Schemas } from '@/types/api';
import { formatNumber } from '@/utils/format';
import { getMonthStart } from './periods';

interface Props {
  rates: Schemas['AccidentRates'];
}

function RateCard({ name, rates }: Props & { name: 'frequencyRate' | 'severityRate' }): ReactElement {
  const t = useTranslate();
  const constants = useReplicaQuery(findRegulations).data?.accidentRates;
  const { hours, lostDays, deathCount, incapacityDegrees } = rates;
  const terms = { hours, lostDays, deathCount, incapacityDegrees, accidentCount: rates.accidentIds.length };

  return (
    <Card>
      <Row accessible>
        <Fill>
          <Typography variant="bodyStrong">{t(`insights.${name}.title`)}</Typography>
        </Fill>
        <Typography variant="title">{formatNumber(rates[name], 2)}</Typography>
      </Row>
      {constants && (
        <>
          <Typography variant="caption" tone="neutral">
            {t(`insights.${name}.formula`, constants)}
          </Typography>
          <Typography variant="label">{t(`insights.${name}.calculation`, { ...constants, ...terms })}</Typography>
        </>
      )}
    </Card>
  );
}

function RateSources({ rates: { hours, monthCount, accidentIds, excludedAccidentIds } }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const openAccidents = (ids: string[]): void =>
    navigation.navigate('IncidentSelection', { title: t('insights.rates.accidents'), ids });

  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        title={t('insights.hours.count', { count: hours })}
        subtitle={t('insights.rates.monthCount', { count: monthCount })}
        onPress={() => navigation.navigate('WorkedHoursList')}
      />
      {accidentIds.length > 0 && (
        <ListRow
          icon="bandage-outline"
          iconTone="danger"
          title={t('insights.accidentCount', { count: accidentIds.length })}
          subtitle={t('insights.rates.counted')}
          onPress={() => openAccidents(accidentIds)}
        />
      )}
      {excludedAccidentIds.length > 0 && (
        <ListRow
          icon="alert-circle-outline"
          iconTone="warning"
          title={t('insights.rates.excluded', { count: excludedAccidentIds.length })}
          subtitle={t('insights.rates.excludedReason')}
          onPress={() => openAccidents(excludedAccidentIds)}
        />
      )}
    </RowGroup>
  );
}

function HoursPrompt({ month }: { month: string | undefined }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEnterHours = usePermission('workedHours:write');
  return (
    <Card>
      <Typography variant="bodyStrong">{t('insights.rates.needHoursTitle')}</Typography>
      <Typography tone="neutral">
        {t(canEnterHours ? 'insights.rates.needHours' : 'insights.rates.askForHours')}
      </Typography>
      {canEnterHours && (
        <Button
          label={t('insights.hours.add')}
          icon="time-outline"
          variant="secondary"
          onPress={() => navigation.navigate('WorkedHoursForm', { month })}
        />
      )}
    </Card>
  );
}

export function RateSection({
  incidents: { rates, byMonth },
}: {
  incidents: Schemas['IncidentInsights'];
}): ReactElement {
  const t = useTranslate();
  const lastEndedMonth = byMonth.filter(({ month }) => month < getMonthStart(0)).at(-1)?.month;

  return (
    <>
      <SectionHeader title={t('insights.rates.title')} />
      {rates ? (
        <>
          <RateCard name="frequencyRate" rates={rates} />
          <RateCard name="severityRate" rates={rates} />
          <RateSources rates={rates} />
        </>
      ) : (
        <HoursPrompt month={lastEndedMonth} />
      )}
    </>
  );
}
