import { type ReactElement, useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  /** False entries are skipped. With none left, the button is hidden. */
  actions: (SheetAction | false)[];
}

/** An ellipsis button that opens an ActionSheet. */
export function ActionMenu({ title, actions }: Props): ReactElement {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {actions.some(Boolean) && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions', { title })}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet isVisible={isOpen} title={title} actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
