import { type ReactElement, useState } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { MODULE_MANIFESTS } from '@/config/modules';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildModuleChange, findOrganization } from '@/models/organization';
import type { OnlineRequest } from '@/services/sync/writes';

const MODULES = [
  { name: 'safety', icon: MODULE_MANIFESTS.safety.icon },
  { name: 'hazmat', icon: MODULE_MANIFESTS.hazmat.icon },
  { name: 'hr', icon: MODULE_MANIFESTS.hr.icon },
  { name: 'approvals', icon: 'checkmark-done-outline' },
  { name: 'health', icon: MODULE_MANIFESTS.health.icon },
  { name: 'brand', icon: 'color-palette-outline' },
] as const;

const SIGNABLE_MODULES = ['approvals', 'hr', 'safety'] as const;

export function ModuleSettingsScreen(): ReactElement {
  const t = useTranslate();
  const { isOnline } = useConnectivity();
  const query = useReplicaQuery(findOrganization);
  const change = useOperation<OnlineRequest>(useWrites().sendOnline, t('common.saved'));
  // The module outlives `isConfirming`, so that the confirmation keeps its text while it closes.
  const [selectedModule, setSelectedModule] = useState<(typeof MODULES)[number]>(MODULES[0]);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!query.data) return <FallbackScreen title={t('modules.title')} query={query} />;

  const { modules, signatureModules } = query.data;
  const isDisabled = !isOnline || change.isRunning;

  function toggleModule(module: (typeof MODULES)[number], isEnabled: boolean): void {
    if (isEnabled) return change.run(buildModuleChange(module.name, { isEnabled }));
    setSelectedModule(module);
    setIsConfirming(true);
  }

  return (
    <Screen title={t('modules.title')} subtitle={t('modules.enabledCount', { count: modules.length })}>
      <ScreenContent>
        <OfflineNotice behavior="onlineOnly" />
        <RowGroup>
          {MODULES.map((module) => (
            <SwitchRow
              key={module.name}
              icon={module.icon}
              title={t(`modules.names.${module.name}`)}
              subtitle={t(`modules.descriptions.${module.name}`)}
              value={modules.includes(module.name)}
              isDisabled={isDisabled}
              onChange={(isEnabled) => toggleModule(module, isEnabled)}
            />
          ))}
        </RowGroup>
        <Typography variant="caption" tone="neutral">
          {t('modules.alwaysOn')}
        </Typography>
        <SectionHeader title={t('modules.signatureTitle')} />
        <RowGroup>
          {SIGNABLE_MODULES.map((name) => (
            <SwitchRow
              key={name}
              title={t(`modules.signatures.${name}`)}
              value={signatureModules.includes(name)}
              isDisabled={isDisabled || !modules.includes(name)}
              onChange={(requiresSignature) => change.run(buildModuleChange(name, { requiresSignature }))}
            />
          ))}
        </RowGroup>
        <Typography variant="caption" tone="neutral">
          {t('modules.signatureNote')}
        </Typography>
      </ScreenContent>
      <ConfirmSheet
        isVisible={isConfirming}
        icon={selectedModule.icon}
        tone="warning"
        title={t('modules.disableTitle', { name: t(`modules.names.${selectedModule.name}`) })}
        message={t(selectedModule.name === 'approvals' ? 'modules.disableApprovalsMessage' : 'modules.disableMessage')}
        confirm={{
          label: t('modules.disable'),
          onPress: () => change.run(buildModuleChange(selectedModule.name, { isEnabled: false })),
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
