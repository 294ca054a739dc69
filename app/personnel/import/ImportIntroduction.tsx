import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';
import { useWorkbookExport } from '@/hooks/useWorkbookExport';

const STEPS = [
  { name: 'choose', icon: 'document-attach-outline' },
  { name: 'review', icon: 'eye-outline' },
  { name: 'confirm', icon: 'checkmark-done' },
] as const;

export function ImportIntroduction(): ReactElement {
  const t = useTranslate();
  const template = useWorkbookExport();
  return (
    <>
      <RowGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`peopleImport.steps.${name}.title`)}
            subtitle={t(`peopleImport.steps.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('peopleImport.getTemplate')}
        icon="download-outline"
        variant="secondary"
        isBusy={template.isRunning}
        onPress={() => template.run({ path: '/imports/people/template', name: t('peopleImport.templateName') })}
      />
    </>
  );
}
