import { type ReactElement, useState } from 'react';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildUnitDeletion, buildUnitMove, type Unit } from '@/models/units';
import { DeletionRefusalSheet, findRefusalCode, type RefusalCode } from './DeletionRefusalSheet';
import { useParentOptions } from './useParentOptions';

interface UnitActions {
  actions: SheetAction[];
  /** Render these. */
  sheets: ReactElement;
}

export function useUnitActions(unit: Unit, onDeleted?: () => void): UnitActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const { id, name } = unit;
  const parentOptions = useParentOptions(id);
  const [openSheet, setOpenSheet] = useState<'move' | 'refusal'>();
  const [refusalCode, setRefusalCode] = useState<RefusalCode>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const move = useOperation(
    (parentId: string | null) => sendOnline(buildUnitMove(unit, parentId)),
    t('organization.unit.moved'),
  );
  const deletion = useOperation(async () => {
    try {
      await sendOnline(buildUnitDeletion(id));
      showToast(t('common.deleted'));
      onDeleted?.();
    } catch (error) {
      const code = findRefusalCode(error);
      if (!code) throw error;
      setRefusalCode(code);
      setOpenSheet('refusal');
    }
  });

  const actions: SheetAction[] = [
    {
      label: t('organization.unit.addBelow'),
      icon: 'add',
      onPress: () => navigation.navigate('UnitForm', { parentId: id }),
    },
    {
      label: t('organization.unit.rename'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('UnitForm', { id }),
    },
    { label: t('organization.unit.move'), icon: 'move-outline', onPress: () => setOpenSheet('move') },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'danger',
      confirmation: { title: t('organization.unit.deleteTitle'), message: t('common.deleteMessage', { name }) },
      onPress: deletion.run,
    },
  ];
  const sheets = (
    <>
      <PickerSheet
        isVisible={openSheet === 'move'}
        title={t('organization.unit.moveTitle', { name })}
        options={parentOptions}
        selectedValues={[unit.parentId]}
        onSelect={(parentId) => parentId !== unit.parentId && move.run(parentId)}
        onClose={closeSheet}
      />
      {refusalCode && (
        <DeletionRefusalSheet isVisible={openSheet === 'refusal'} unit={unit} code={refusalCode} onClose={closeSheet} />
      )}
    </>
  );
  return { actions, sheets };
}
