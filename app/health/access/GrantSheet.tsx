import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { buildMedicalGrant, type MedicalColleague } from '@/models/medicalAccess';
import type { OnlineRequest } from '@/services/sync/writes';

interface Props {
  colleague: MedicalColleague;
  onConfirm(request: OnlineRequest): void;
  onClose(): void;
}

function GrantForm({ colleague: currentColleague, onConfirm, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { border } = usePalette();
  // A sync must not change the note count between the moment the user reads it and their confirmation.
  const [colleague] = useState(currentColleague);
  const [isSubscribed, setIsSubscribed] = useState(colleague.isSubscribed);
  const count = colleague.grantableNoteCount;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Typography tone="neutral">
          {count > 0 ? t('health.access.grantMessage', { count }) : t('health.access.nothingGrantable')}
        </Typography>
        <View style={[styles.recipient, { borderColor: border }]}>
          {/* The address is first, so that no name that an admin enters can displace it. */}
          <FactRow label={t('health.access.email')} value={colleague.email} />
          <FactRow label={t('health.access.physician')} value={colleague.name} />
          <SwitchRow
            title={t('health.access.subscribe')}
            subtitle={t('health.access.subscribeHint')}
            value={isSubscribed}
            onChange={setIsSubscribed}
          />
        </View>
        <Banner tone="warning" message={t('health.access.verifyAddress')} />
      </ScrollView>
      <Button
        label={count > 0 ? t('health.access.confirmGrant', { count }) : t('common.save')}
        isDisabled={count === 0 && isSubscribed === colleague.isSubscribed}
        onPress={() => onConfirm(buildMedicalGrant(colleague, isSubscribed))}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

export function GrantSheet({ colleague, isVisible, onConfirm, onClose }: Props & { isVisible: boolean }): ReactElement {
  const t = useTranslate();
  const { closeThenRun, onHidden } = useDeferredAction(onClose);
  return (
    <BottomSheet isVisible={isVisible} title={t('health.access.grantTitle')} onClose={onClose} onHidden={onHidden}>
      <GrantForm
        colleague={colleague}
        onConfirm={(request) => closeThenRun(() => onConfirm(request))}
        onClose={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  recipient: { borderWidth: 1, borderRadius: RADIUS.card },
});
