import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { Unit } from '@/models/units';
import { hasErrorCode } from '@/services/api/errors';
import type { GlyphName } from '@/types/icons';
import type { Navigation } from '@/types/navigation';

const REFUSAL_CODES = ['unit_has_children', 'unit_has_people', 'unit_has_records', 'unit_in_scope'] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

const DEPENDENT_LINKS: Record<RefusalCode, { icon: GlyphName; open(navigation: Navigation, unitId: string): void }> = {
  unit_has_children: {
    icon: 'git-network-outline',
    open: (navigation, id) => navigation.navigate('UnitDetail', { id }),
  },
  unit_has_people: {
    icon: 'people-outline',
    open: (navigation, unitId) => navigation.navigate('PersonList', { unitId }),
  },
  unit_has_records: {
    icon: 'documents-outline',
    open: (navigation, unitId) => navigation.navigate('UnitRecordList', { unitId }),
  },
  unit_in_scope: { icon: 'key-outline', open: (navigation, unitId) => navigation.navigate('MemberList', { unitId }) },
};

export function findRefusalCode(error: unknown): RefusalCode | undefined {
  return REFUSAL_CODES.find((code) => hasErrorCode(error, code));
}

interface Props {
  isVisible: boolean;
  unit: Unit;
  code: RefusalCode;
  onClose(): void;
}

/** Says why the server refused to delete `unit`, and opens the records that depend on it. */
export function DeletionRefusalSheet({ unit, code, ...sheetProps }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const link = DEPENDENT_LINKS[code];
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={link.icon}
      tone="warning"
      title={t('organization.unit.refusalTitle', { name: unit.name })}
      message={t(`organization.errors.${code}`)}
      confirm={{ label: t(`organization.unit.refusalLinks.${code}`), onPress: () => link.open(navigation, unit.id) }}
      cancelLabel={t('common.close')}
    />
  );
}
