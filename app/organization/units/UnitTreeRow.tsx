import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { UnitNode } from '@/models/units';
import { formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { UNIT_ICONS } from './appearance';

// Deeper levels would leave no width for the name.
const MAX_INDENT_DEPTH = 5;

interface Props {
  unit: UnitNode;
  headCount: number;
  isExpanded: boolean;
  onToggle(): void;
  onOpenMenu?(): void;
}

export function UnitTreeRow({ unit, headCount, isExpanded, onToggle, onOpenMenu }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, name, type, depth, hasChildren } = unit;

  return (
    <Row style={[styles.row, { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg }]}>
      <View style={styles.toggle}>
        {hasChildren && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
            size={18}
            label={t(isExpanded ? 'organization.unit.collapse' : 'organization.unit.expand', { name })}
            onPress={onToggle}
          />
        )}
      </View>
      <Touchable
        aria-label={joinParts(name, t(`organization.unitTypes.${type}`), t('people.count', { count: headCount }))}
        onPress={() => navigation.navigate('UnitDetail', { id })}
        style={[styles.content, !onOpenMenu && styles.contentWithoutMenu]}
      >
        <Icon name={UNIT_ICONS[type]} tone="info" />
        <Typography variant={depth === 0 ? 'bodyStrong' : 'bodyMedium'} numberOfLines={2} style={styles.name}>
          {name}
        </Typography>
        <Row gap="xs">
          <Icon name="people-outline" size={15} />
          <Typography variant="caption" tone="neutral">
            {formatNumber(headCount)}
          </Typography>
        </Row>
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          size={18}
          label={t('common.moreActions', { title: name })}
          onPress={onOpenMenu}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  toggle: { width: CONTROL_HEIGHT.touchTarget },
  content: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  contentWithoutMenu: { paddingRight: SPACING.lg },
  name: { flex: 1 },
});
