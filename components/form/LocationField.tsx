import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';

export interface Coordinates {
  lat: number | null;
  lng: number | null;
}

interface Props {
  hasCoordinates: boolean;
  /** True for a new report. An edit or a restored draft may be made somewhere else. */
  shouldLocateOnOpen: boolean;
  onChange(coordinates: Coordinates): void;
}

/** Saving never waits for it: without a fix the record has no coordinates. */
export function LocationField({ hasCoordinates, shouldLocateOnOpen, onChange }: Props): ReactElement {
  const t = useTranslate();
  const { getPosition } = useAppContext().services;
  const [isExplainingDenial, setIsExplainingDenial] = useState(false);
  const {
    mutate: requestPosition,
    data: position,
    status,
  } = useMutation({
    mutationFn: () => getPosition(),
    onSuccess: (result) => result !== 'denied' && onChange({ lat: result.lat, lng: result.lng }),
  });

  useEffect(() => {
    if (shouldLocateOnOpen) requestPosition();
  }, [shouldLocateOnOpen, requestPosition]);

  // After a permanent denial the system shows no prompt, and the button would seem to do nothing.
  function addPosition(): void {
    requestPosition(undefined, { onSuccess: (result) => setIsExplainingDenial(result === 'denied') });
  }

  function describeAbsence(): string {
    if (position === 'denied') return t('common.location.denied');
    return t(status === 'error' ? 'common.location.unavailable' : 'common.location.optional');
  }

  const accuracyMeters = position !== 'denied' && position?.accuracyMeters;
  const isLocating = status === 'pending';
  return (
    <>
      <RowGroup>
        {hasCoordinates ? (
          <ListRow
            icon="location-outline"
            iconTone="success"
            title={t('common.location.added')}
            subtitle={accuracyMeters ? t('common.location.accuracy', { meters: Math.ceil(accuracyMeters) }) : undefined}
            control={<TextButton label={t('common.remove')} onPress={() => onChange({ lat: null, lng: null })} />}
          />
        ) : (
          <ListRow
            icon="location-outline"
            iconTone="neutral"
            title={t(isLocating ? 'common.location.locating' : 'common.location.none')}
            subtitle={describeAbsence()}
            control={!isLocating && <TextButton label={t('common.add')} onPress={addPosition} />}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        isVisible={isExplainingDenial}
        icon="location-outline"
        tone="warning"
        title={t('common.location.deniedTitle')}
        message={t('common.location.deniedMessage')}
        confirm={{ label: t('common.openSettings'), icon: 'settings-outline', onPress: () => Linking.openSettings() }}
        onClose={() => setIsExplainingDenial(false)}
      />
    </>
  );
}
