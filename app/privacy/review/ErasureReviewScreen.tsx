import { type ReactElement, useState } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildRequestCompletion, type DeletionRequest } from '@/models/deletionRequests';
import { hasErrorCode } from '@/services/api/errors';
import { describeErrorCode } from '@/services/api/errorText';
import type { ScreenProps } from '@/types/navigation';
import { MentionSection } from './MentionSection';
import { CountSections, ProfileSections, RetentionWarning } from './sections';
import { type ErasureReview, useErasureReview } from './useErasureReview';

interface CompletionProps {
  request: DeletionRequest;
  review: ErasureReview;
  previewHash: string;
}

function CompletionButton({ request, review, previewHash }: CompletionProps): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const [isConfirming, setIsConfirming] = useState(false);
  const { includedIds, keptKeys } = review;
  const completion = useOperation(async () => {
    try {
      await sendOnline(buildRequestCompletion(request.id, { previewHash, includedIds, keptKeys }));
    } catch (error) {
      if (hasErrorCode(error, 'preview_outdated')) review.query.retry();
      throw error;
    }
    navigation.goBack();
  }, t('privacy.review.done'));
  const keptNotice = keptKeys.length > 0 ? ` ${t('privacy.review.keptMentions', { count: keptKeys.length })}` : '';

  return (
    <>
      <Button
        label={t('privacy.review.submit')}
        icon="trash-outline"
        variant="danger"
        isBusy={completion.isRunning || !review.isCurrent}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="trash-outline"
        tone="danger"
        title={t('privacy.review.confirmTitle', { name: request.subjectName })}
        message={t('privacy.review.confirmMessage') + keptNotice}
        confirm={{ label: t('privacy.review.confirm'), onPress: completion.run }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ErasurePreview({ request }: { request: DeletionRequest }): ReactElement {
  const t = useTranslate();
  const review = useErasureReview(request);
  const preview = review.query.data;
  const title = t('privacy.review.title');
  if (!preview) return <FallbackScreen title={title} query={review.query} />;
  const { blocker, resultEmail } = preview;

  return (
    <Screen
      title={title}
      subtitle={request.subjectName}
      footer={!blocker && <CompletionButton request={request} review={review} previewHash={preview.hash} />}
    >
      <ScreenContent>
        <OfflineNotice behavior="onlineOnly" />
        {blocker && <Banner tone="danger" message={describeErrorCode(blocker)} />}
        <RetentionWarning periods={preview.retentionPeriods} />
        <ProfileSections profiles={preview.profiles} review={review} />
        <CountSections preview={preview} />
        <MentionSection mentions={preview.mentions} review={review} />
        <Banner
          tone={resultEmail ? 'info' : 'warning'}
          icon="mail-outline"
          message={resultEmail ? t('privacy.review.mailTo', { email: resultEmail }) : t('privacy.review.noMail')}
        />
      </ScreenContent>
    </Screen>
  );
}

export function ErasureReviewScreen({ route }: ScreenProps<'ErasureReview'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="deletionRequest" id={route.params.id} title={t('privacy.review.title')}>
      {(request) => <ErasurePreview request={request} />}
    </RecordLoader>
  );
}
