import { type ReactElement, useState } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useDefaultUnitId, useMembership, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { getAuditTitle, listAuditDrafts } from '@/models/audits';
import { buildChecklistSave, listChecklists } from '@/models/checklists';
import { listStarterChecklists } from '@/models/starterChecklists';
import type { Schemas, ServiceModule } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { createId } from '@/utils/ids';
import { joinParts } from '@/utils/text';
import { describeChecklist, describeProgress } from './appearance';

const MODULES: ServiceModule[] = ['safety', 'hazmat'];

export function AuditStartScreen({ navigation, route }: ScreenProps<'AuditStart'>): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { permissions } = useMembership();
  const unitId = useDefaultUnitId();
  const getUnitName = useUnitNames();
  const modules = route.params.module
    ? [route.params.module]
    : MODULES.filter((name) => permissions.includes(`${name}Audit:write`));
  const [module, setModule] = useState(modules[0] ?? 'safety');
  const canManage = usePermission(`${module}Checklist:write`);
  const drafts = useReplicaQuery(listAuditDrafts).data?.filter((draft) => draft.module === module) ?? [];
  const query = useReplicaQuery(listChecklists, { module });
  const starterCopy = useOperation(async (starter: Schemas['ChecklistFields']) => {
    const checklistId = createId();
    await queueWrite(buildChecklistSave({ id: checklistId, existing: null }, { ...starter, unitId }));
    navigation.replace('AuditForm', { module, checklistId });
  });

  const checklists = starterCopy.isRunning ? undefined : query.data;
  if (!checklists) return <FallbackScreen title={t('audits.start')} query={{ ...query, data: undefined }} />;
  const activeChecklists = checklists.filter((checklist) => !checklist.isArchived);
  const copiedKeys = checklists.map((checklist) => checklist.starterKey);
  const starters = listStarterChecklists(module).filter(
    ({ starterKey }) => canManage && !copiedKeys.includes(starterKey),
  );

  return (
    <Screen title={t('audits.start')} subtitle={t(`shell.modules.${module}.title`)}>
      <ScreenContent>
        {modules.length > 1 && (
          <SegmentedControl
            value={module}
            onChange={setModule}
            options={modules.map((name) => ({ value: name, label: t(`audits.modules.${name}`) }))}
          />
        )}
        <RowGroup>
          <ListRow
            icon="flash-outline"
            title={t('audits.quickResult')}
            subtitle={t('audits.quickResultHint')}
            onPress={() => navigation.replace('AuditForm', { module })}
          />
        </RowGroup>
        {drafts.length > 0 && <SectionHeader title={t('audits.inProgress')} />}
        <RowGroup>
          {drafts.map((draft) => (
            <ListRow
              key={draft.draftKey}
              icon="create-outline"
              iconTone="warning"
              title={getAuditTitle(draft)}
              subtitle={joinParts(
                getUnitName(draft.unitId),
                draft.sections.length > 0 && describeProgress(draft.sections),
              )}
              onPress={() => navigation.replace('AuditForm', { draftKey: draft.draftKey })}
            />
          ))}
        </RowGroup>
        {(canManage || activeChecklists.length > 0) && (
          <SectionHeader
            title={t('audits.checklists.title')}
            action={
              canManage && {
                label: t('audits.checklists.manage'),
                onPress: () => navigation.navigate('ChecklistList', { module }),
              }
            }
          />
        )}
        <RowGroup>
          {activeChecklists.map((checklist) => (
            <ListRow
              key={checklist.id}
              icon="list-outline"
              title={checklist.name}
              subtitle={describeChecklist(checklist)}
              onPress={() => navigation.replace('AuditForm', { module, checklistId: checklist.id })}
            />
          ))}
        </RowGroup>
        {starters.length > 0 && activeChecklists.length > 0 && (
          <SectionHeader title={t('audits.checklists.starters')} />
        )}
        <RowGroup>
          {starters.map((starter) => (
            <ListRow
              key={starter.starterKey}
              icon="library-outline"
              iconTone="neutral"
              title={starter.name}
              subtitle={describeChecklist(starter)}
              onPress={() => starterCopy.run(starter)}
            />
          ))}
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
