import { type ReactElement, useState } from 'react';
import { OrganizationScore } from '@/components/OrganizationScore';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppContext } from '@/hooks/useAppContext';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';

export function OrganizationPickerScreen(): ReactElement {
  const t = useTranslate();
  const { sessionManager } = useAppContext();
  const { user, memberships } = useSession().account;
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen
      title={t('auth.picker.title')}
      subtitle={user.email}
      leading="none"
      footer={<Button label={t('auth.signOut.title')} variant="secondary" onPress={() => setIsSigningOut(true)} />}
    >
      <ScreenContent>
        {memberships.length === 0 && (
          <EmptyState
            icon="lock-closed-outline"
            title={t('auth.picker.emptyTitle')}
            message={t('auth.errors.no_access')}
          />
        )}
        <RowGroup>
          {memberships.map(({ orgId, orgName, role, firmName }) => (
            <ListRow
              key={orgId}
              icon="business-outline"
              title={orgName ?? t('shell.newOrganization')}
              subtitle={[t(`common.roles.${role}`), firmName].filter(Boolean).join('\n')}
              trailing={
                <>
                  <OrganizationScore orgId={orgId} />
                  <Icon name="chevron-forward" size={18} />
                </>
              }
              onPress={() => sessionManager.chooseOrganization(orgId)}
            />
          ))}
        </RowGroup>
      </ScreenContent>
      <SignOutSheet isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
