import { type ReactElement, useState } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PickerRow } from '@/components/ui/PickerRow';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildMedicalReview } from '@/models/medicalNotes';
import { toggleItem } from '@/utils/arrays';

interface Props {
  noteId: string;
  texts: string[];
}

/** No text starts selected, because an admin can enter any phrase as a name. */
export function MedicalReviewCard({ noteId, texts }: Props): ReactElement {
  const t = useTranslate();
  const { isOnline } = useConnectivity();
  const { sendOnline } = useWrites();
  const [selection, setSelection] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const redactedTexts = texts.filter((text) => selection.includes(text));
  const keptTexts = texts.filter((text) => !selection.includes(text));
  const review = useOperation(
    () => sendOnline(buildMedicalReview(noteId, { redactedTexts, keptTexts })),
    t('common.saved'),
  );
  const isRedacting = redactedTexts.length > 0;
  const decision = isRedacting ? 'redact' : 'keep';
  const quotedTexts = (isRedacting ? redactedTexts : keptTexts).map((text) => `“${text}”`).join(', ');
  const label = t(`health.review.${decision}`);

  return (
    <Card>
      <Banner
        tone="warning"
        icon="person-remove-outline"
        title={t('health.review.cardTitle')}
        message={t('health.review.cardMessage')}
      />
      {texts.map((text) => (
        <PickerRow
          key={text}
          isMultiple
          label={text}
          isSelected={selection.includes(text)}
          onPress={() => setSelection(toggleItem(selection, text))}
        />
      ))}
      <OfflineNotice behavior="onlineOnly" />
      <Button
        label={label}
        variant={isRedacting ? 'danger' : 'secondary'}
        isDisabled={!isOnline}
        isBusy={review.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={isRedacting ? 'person-remove-outline' : 'lock-closed-outline'}
        tone={isRedacting ? 'danger' : 'info'}
        title={t(`health.review.${decision}Title`)}
        message={t(`health.review.${decision}Message`, { texts: quotedTexts })}
        confirm={{ label, onPress: review.run }}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
