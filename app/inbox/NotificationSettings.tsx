import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { findFeatureText } from '@/locales/i18n';
import { buildCategoryChange, listMutedCategories } from '@/models/notifications';
import specification from '@/server/openapi.json';
import type { Permission } from '@/types/api';
import { PermissionPrompt } from './PermissionPrompt';

const CATEGORIES = specification.components.schemas.NotificationCategory.enum;

/** A member without the permission receives nothing of the category. Any member can receive the other categories. */
const CATEGORY_PERMISSIONS: Record<string, Permission> = {
  approval: 'approval:decide',
  incident: 'incident:recordSgkNotice',
  medicalAccess: 'medicalNote:read',
  medicalReview: 'medicalNote:read',
  transport: 'transportDeclaration:write',
};

function CategorySwitch({ category }: { category: string }): ReactElement {
  const createReplica = useReplicaFactory();
  const { queueWrite } = useWrites();
  const mutedCategories = useReplicaQuery(listMutedCategories).data;
  const title = findFeatureText(`notificationCategories.${category}`) ?? '';
  const change = useOperation(async (isEnabled: boolean) =>
    queueWrite(await buildCategoryChange(createReplica(), { category, isEnabled, title })),
  );
  return <SwitchRow title={title} value={!mutedCategories?.includes(category)} onChange={change.run} />;
}

export function NotificationSettings(): ReactElement {
  const t = useTranslate();
  const { orgName, permissions } = useMembership();
  const categories = CATEGORIES.filter((category) => {
    const permission = CATEGORY_PERMISSIONS[category];
    return !permission || permissions.includes(permission);
  });
  return (
    <>
      <SectionHeader title={t('inbox.notifications')} />
      <PermissionPrompt isShownWhenDenied />
      <RowGroup>
        {categories.map((category) => (
          <CategorySwitch key={category} category={category} />
        ))}
      </RowGroup>
      <Typography variant="caption" tone="neutral">
        {t('inbox.settingsHint', { name: orgName ?? t('shell.newOrganization') })}
      </Typography>
    </>
  );
}
