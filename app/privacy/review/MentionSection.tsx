import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PickerRow } from '@/components/ui/PickerRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useTranslate } from '@/hooks/useTranslate';
import { getRecordTypeLabel } from '@/models/recordText';
import type { Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import type { ErasureReview } from './useErasureReview';

const PAGE_SIZE = 30;

export function MentionSection({
  mentions,
  review,
}: {
  mentions: Schemas['ErasureMention'][];
  review: ErasureReview;
}): ReactElement {
  const t = useTranslate();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { keptKeys } = review;
  return (
    <>
      <SectionHeader
        title={t('privacy.review.mentions')}
        action={
          keptKeys.length > 0 && {
            label: t('privacy.review.selectAll'),
            onPress: () => review.setMentionsRedacted(keptKeys, true),
          }
        }
      />
      <Typography variant="caption" tone="neutral">
        {t(mentions.length > 0 ? 'privacy.review.mentionsHint' : 'privacy.review.noMentions')}{' '}
        {t('privacy.review.medicalMentions')}
      </Typography>
      {mentions.slice(0, shownCount).map(({ key, recordType, title, createdAt, excerpts }) => (
        <Card key={key}>
          <PickerRow
            isMultiple
            label={joinParts(getRecordTypeLabel(recordType), createdAt && formatDate(createdAt))}
            description={
              title ?? t(excerpts.length > 0 ? 'privacy.review.profileDeleted' : 'privacy.review.hiddenExcerpt')
            }
            isSelected={!keptKeys.includes(key)}
            onPress={() => review.setMentionsRedacted([key], keptKeys.includes(key))}
          />
          {excerpts.map((excerpt) => (
            <Typography key={excerpt}>{`“${excerpt}”`}</Typography>
          ))}
        </Card>
      ))}
      {mentions.length > shownCount && (
        <Button
          variant="secondary"
          label={t('privacy.review.showMore', { count: mentions.length - shownCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
