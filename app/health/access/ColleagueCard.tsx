import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/layout';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildMedicalRevocation, type MedicalColleague } from '@/models/medicalAccess';
import type { OnlineRequest } from '@/services/sync/writes';
import { formatNumber } from '@/utils/format';
import { joinLines } from '@/utils/text';
import { GrantSheet } from './GrantSheet';

interface Props {
  colleague: MedicalColleague;
}

function GrantButton({ colleague }: Props): ReactElement {
  const t = useTranslate();
  const { isOnline } = useConnectivity();
  const { sendOnline } = useWrites();
  const [isConfirming, setIsConfirming] = useState(false);
  const grant = useOperation<OnlineRequest>(sendOnline, t('common.saved'));
  const hasGrantableNotes = colleague.grantableNoteCount > 0;

  return (
    <>
      <Button
        label={t(hasGrantableNotes ? 'health.access.grant' : 'health.access.changeSharing')}
        variant={hasGrantableNotes ? 'primary' : 'secondary'}
        isDisabled={!isOnline}
        isBusy={grant.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <GrantSheet
        colleague={colleague}
        isVisible={isConfirming}
        onConfirm={grant.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function RevokeButton({ colleague }: Props): ReactElement {
  const t = useTranslate();
  const { isOnline } = useConnectivity();
  const { sendOnline } = useWrites();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useOperation(() => sendOnline(buildMedicalRevocation(colleague)), t('health.access.revoked'));
  const { name, email } = colleague;
  const label = t('health.access.revoke');

  return (
    <>
      <Button
        label={label}
        variant="danger"
        isDisabled={!isOnline}
        isBusy={revocation.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="lock-closed-outline"
        tone="danger"
        title={t('health.access.revokeTitle')}
        message={t('health.access.revokeMessage', { name, email })}
        confirm={{ label, onPress: revocation.run }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ColleagueCard({ colleague }: Props): ReactElement {
  const t = useTranslate();
  const { name, email, firmName, hasJoined, grantableNoteCount, revocableNoteCount, isSubscribed } = colleague;

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={joinLines(email, firmName)}
        badges={!hasJoined && <Badge tone="warning" label={t('health.access.notJoined')} />}
      />
      <FactRow label={t('health.access.grantedNotes')} value={formatNumber(revocableNoteCount)} />
      {grantableNoteCount > 0 && (
        <FactRow label={t('health.access.grantableNotes')} value={formatNumber(grantableNoteCount)} />
      )}
      <FactRow label={t('health.access.subscribed')} value={t(isSubscribed ? 'common.yes' : 'common.no')} />
      <View style={styles.actions}>
        {colleague.hasOtherNotes && (
          <Banner tone="warning" icon="key-outline" message={t('health.access.otherNotes')} />
        )}
        <GrantButton colleague={colleague} />
        {(revocableNoteCount > 0 || isSubscribed) && <RevokeButton colleague={colleague} />}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.md, padding: SPACING.lg } });
