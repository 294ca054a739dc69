import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/SyncBadge';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PickerRow } from '@/components/ui/PickerRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/layout';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { type Acknowledgement, buildAcknowledgementWithdrawal } from '@/models/instructions';
import type { Person } from '@/models/people';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';

interface PendingProps {
  person: Person;
  isSelected: boolean;
  onToggle(): void;
}

interface AcknowledgedProps {
  person: Person;
  acknowledgement: Acknowledgement;
}

export function PendingRecipientRow({ person, isSelected, onToggle }: PendingProps): ReactElement {
  const getUnitName = useUnitNames();
  const canRecord = useCanEdit('instruction:write', person);
  const description = joinParts(person.jobTitle, getUnitName(person.unitId));

  return canRecord ? (
    <Card style={styles.card}>
      <PickerRow
        label={person.fullName}
        description={description}
        isMultiple
        isSelected={isSelected}
        onPress={onToggle}
      />
    </Card>
  ) : (
    <RowGroup>
      <ListRow leading={<Avatar name={person.fullName} />} title={person.fullName} subtitle={description} />
    </RowGroup>
  );
}

export function AcknowledgedRecipientRow({ person, acknowledgement }: AcknowledgedProps): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const getMemberName = useMemberNames();
  const { fullName } = person;
  const { acknowledgedAt, createdBy, syncState } = acknowledgement;
  const withdrawal = useOperation(
    () => queueWrite(buildAcknowledgementWithdrawal(acknowledgement, fullName)),
    t('common.saved'),
  );
  const withdrawAction: SheetAction | false = useCanEdit('instruction:write', person) && {
    label: t('instructions.withdraw'),
    icon: 'arrow-undo-outline',
    tone: 'danger',
    confirmation: {
      title: t('instructions.withdrawTitle'),
      message: t('instructions.withdrawMessage', { name: fullName }),
    },
    onPress: withdrawal.run,
  };

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={fullName} tone="success" />}
        title={fullName}
        subtitle={`${formatDayAndTime(acknowledgedAt)}\n${t('instructions.recordedBy', { name: getMemberName(createdBy) })}`}
        badges={syncState !== 'synced' && <SyncBadge state={syncState} />}
        control={<ActionMenu title={fullName} actions={[withdrawAction]} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
