import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import type { GlyphName } from '@/types/icons';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Fill, Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props {
  title: string;
  subtitle?: string | null;
  subtitleTone?: Tone;
  icon?: GlyphName;
  iconTone?: Tone;
  /** In place of `icon`, such as an Avatar. */
  leading?: ReactNode;
  /** Badges below the subtitle. */
  badges?: ReactNode;
  /** In place of the chevron, such as a Badge. */
  trailing?: ReactNode;
  /** A separate control at the row's end, such as an IconButton or Switch. */
  control?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleTone = 'neutral',
  icon,
  iconTone,
  leading,
  badges,
  trailing,
  control,
  onPress,
}: Props): ReactElement {
  const content = (
    <View style={[styles.content, Boolean(control) && styles.contentBeforeControl]}>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <Fill>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" tone={subtitleTone}>
            {subtitle}
          </Typography>
        ) : null}
        {badges ? (
          <Row isWrapping gap="xs" style={styles.badges}>
            {badges}
          </Row>
        ) : null}
      </Fill>
      {trailing || (onPress && !control && <Icon name="chevron-forward" size={18} />)}
    </View>
  );

  return (
    <View style={styles.row}>
      <Fill>{onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}</Fill>
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeControl: { paddingRight: SPACING.sm },
  badges: { marginTop: SPACING.xs },
  control: { paddingRight: SPACING.md },
});
