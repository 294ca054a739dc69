import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { CHART_FILLS } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import type { Obligation } from '@/models/obligations';
import { OBLIGATION_ICONS, OBLIGATION_TONES } from './appearance';
import { describeProgress } from './obligationText';

interface Props {
  obligation: Obligation;
  ruleText: string;
  onPress(): void;
}

export function ObligationRow({ obligation, ruleText, onPress }: Props): ReactElement {
  const t = useTranslate();
  const { kind, status, actual, required } = obligation;
  const tone = OBLIGATION_TONES[status];
  const title = t(`obligations.kinds.${kind}.title`);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        <IconTile icon={OBLIGATION_ICONS[kind]} tone={tone} />
        <Fill>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="label" tone={tone}>
            {describeProgress(obligation)}
          </Typography>
        </Fill>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {status !== 'met' && actual > 0 && (
        <View aria-hidden>
          <ProgressBar fraction={actual / required} label={title} color={CHART_FILLS[tone]} />
        </View>
      )}
      <Typography variant="caption" tone="neutral">
        {[ruleText, t(`obligations.kinds.${kind}.source`)].join('\n')}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
