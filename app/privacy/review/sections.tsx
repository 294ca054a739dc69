import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { CompletionRow } from '@/components/ui/CompletionRow';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useTranslate } from '@/hooks/useTranslate';
import { getRecordTypeLabel } from '@/models/recordText';
import type { Schemas } from '@/types/api';
import { formatDate, formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import type { ErasureReview } from './useErasureReview';

export function RetentionWarning({ periods }: { periods: Schemas['RetentionPeriod'][] }): ReactElement | null {
  const t = useTranslate();
  if (periods.length === 0) return null;
  const lines = periods.map(({ kind, endsAt }) =>
    t(`privacy.review.retention.${kind}`, {
      end: endsAt ? t('privacy.review.retentionEnd', { date: formatDate(endsAt) }) : t('privacy.review.retentionOpen'),
    }),
  );
  return (
    <Banner
      tone="warning"
      title={t('privacy.review.retentionTitle')}
      message={[...new Set(lines), t('privacy.review.retentionAdvice')].join('\n')}
    />
  );
}

export function ProfileSections({
  profiles,
  review,
}: {
  profiles: Schemas['ErasureProfile'][];
  review: ErasureReview;
}): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const findLink = useRecordLinks();
  const linkedProfiles = profiles.filter(({ id, isLinked }) => isLinked && !review.includedIds.includes(id));
  const namesakes = profiles
    .filter((profile) => !linkedProfiles.includes(profile))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const describeProfile = ({ type, email, isDeleted }: Schemas['ErasureProfile']): string =>
    joinParts(t(`privacy.review.profileTypes.${type}`), email, isDeleted && t('privacy.review.profileDeleted'));
  const getOpenAction = ({ type, id, isDeleted }: Schemas['ErasureProfile']): (() => void) | undefined =>
    isDeleted ? undefined : () => findLink(type)?.open(navigation, id);

  return (
    <>
      {linkedProfiles.length > 0 && (
        <>
          <SectionHeader title={t('privacy.review.profiles')} />
          <RowGroup>
            {linkedProfiles.map((profile) => (
              <ListRow
                key={profile.id}
                leading={<Avatar name={profile.name} />}
                title={profile.name}
                subtitle={describeProfile(profile)}
                onPress={getOpenAction(profile)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {namesakes.length > 0 && (
        <>
          <SectionHeader title={t('privacy.review.namesakes')} />
          <Typography variant="caption" tone="neutral">
            {t('privacy.review.namesakesHint')}
          </Typography>
          <RowGroup>
            {namesakes.map((profile) => (
              <CompletionRow
                key={profile.id}
                title={profile.name}
                subtitle={describeProfile(profile)}
                checkboxLabel={t('privacy.review.samePerson', { name: profile.name })}
                isDone={review.includedIds.includes(profile.id)}
                canToggle={review.isCurrent}
                onToggle={() => review.toggleProfile(profile.id)}
                onPress={getOpenAction(profile)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function renderCountRows(counts: Schemas['ErasureCounts']): ReactElement[] {
  return counts.map(({ recordType, count }) => (
    <FactRow key={recordType} label={getRecordTypeLabel(recordType)} value={formatNumber(count)} />
  ));
}

export function CountSections({ preview }: { preview: Schemas['ErasurePreview'] }): ReactElement {
  const t = useTranslate();
  const { deleted, anonymized, fileCount, profiles } = preview;
  const hasPersonnelFile = profiles.some(({ type, isLinked }) => type === 'person' && isLinked);
  return (
    <>
      <SectionHeader title={t('privacy.review.deleted')} />
      <RowGroup>
        <FactRow label={t('privacy.review.identity')} value={t('common.all')} />
        {renderCountRows(deleted)}
        {fileCount > 0 && <FactRow label={t('privacy.review.files')} value={formatNumber(fileCount)} />}
        {hasPersonnelFile && <FactRow label={t('privacy.review.medicalNotes')} value={t('privacy.review.ifAny')} />}
      </RowGroup>
      {anonymized.length > 0 && (
        <>
          <SectionHeader title={t('privacy.review.anonymized')} />
          <Typography variant="caption" tone="neutral">
            {t('privacy.review.anonymizedHint')}
          </Typography>
          <RowGroup>{renderCountRows(anonymized)}</RowGroup>
        </>
      )}
    </>
  );
}
