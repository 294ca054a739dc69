import { Fragment, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { Workplace } from '@/models/obligations';
import type { Schemas } from '@/types/api';
import { ObligationRow } from './ObligationRow';
import { describeRule, formatDisclaimer } from './obligationText';
import { useOpenObligation } from './useOpenObligation';
import { WorkplaceSummary } from './WorkplaceSummary';

const SECTION_ORDER = ['missing', 'pending', 'met'] as const;

interface Props {
  workplace: Workplace;
  regulations: Schemas['Regulations'];
}

/** The reasons why the list can be incomplete. */
function WorkplaceNotices({ workplace }: { workplace: Workplace }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEditProfile = usePermission('organization:write');
  const canAddPeople = usePermission('person:write');
  return (
    <>
      {workplace.isPartial && <Banner tone="info" message={t('obligations.partialScope')} />}
      {!workplace.hazardClass && (
        <Banner
          tone="warning"
          message={t('obligations.noHazardClass')}
          action={
            canEditProfile && { label: t('common.choose'), onPress: () => navigation.navigate('CompanyProfileForm') }
          }
        />
      )}
      {workplace.employeeCount === 0 && (
        <Banner
          tone="info"
          message={t('obligations.noEmployees')}
          action={
            canAddPeople && {
              label: t('common.add'),
              onPress: () => navigation.navigate('PersonList', { unitId: workplace.branchId ?? undefined }),
            }
          }
        />
      )}
    </>
  );
}

export function WorkplaceObligations({ workplace, regulations }: Props): ReactElement {
  const t = useTranslate();
  const openObligation = useOpenObligation(workplace).run;
  const sections = SECTION_ORDER.map((status) => ({
    status,
    obligations: workplace.obligations.filter((obligation) => obligation.status === status),
  })).filter(({ obligations }) => obligations.length > 0);
  if (sections.length === 0) {
    return (
      <EmptyState icon="library-outline" title={t('obligations.emptyTitle')} message={t('obligations.emptyMessage')} />
    );
  }

  return (
    <>
      <RowGroup>
        <WorkplaceSummary workplace={workplace} />
      </RowGroup>
      <WorkplaceNotices workplace={workplace} />
      {sections.map(({ status, obligations }) => (
        <Fragment key={status}>
          <SectionHeader title={t(`obligations.statuses.${status}`)} note={String(obligations.length)} />
          <RowGroup>
            {obligations.map((obligation) => (
              <ObligationRow
                key={obligation.kind}
                obligation={obligation}
                ruleText={describeRule(obligation, workplace, regulations)}
                onPress={() => openObligation(obligation)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <Typography variant="caption" tone="neutral">
        {formatDisclaimer(regulations)}
      </Typography>
    </>
  );
}
