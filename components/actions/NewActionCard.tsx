import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { useMemberNames } from '@/hooks/useNames';
import { usePalette } from '@/hooks/usePalette';
import type { Schemas } from '@/types/api';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';

interface Props {
  action: Schemas['ActionPlan'];
  onPress(): void;
}

/** An action within the form of its source. */
export function NewActionCard({ action, onPress }: Props): ReactElement {
  const getMemberName = useMemberNames();
  const backgroundColor = usePalette().tones.info.tint;
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor }]}>
      <Icon name="construct-outline" tone="info" />
      <Fill>
        <Typography variant="bodyStrong" tone="info" numberOfLines={2}>
          {action.description}
        </Typography>
        <Typography variant="caption" tone="info">
          {joinParts(getMemberName(action.ownerUserId), formatDay(action.dueAt))}
        </Typography>
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
});
