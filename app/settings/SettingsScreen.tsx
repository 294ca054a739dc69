import { type ReactElement, useState } from 'react';
import { ContributionList } from '@/components/screen/ContributionList';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { useContributions } from '@/hooks/useContributions';
import { useTranslate } from '@/hooks/useTranslate';

export function SettingsScreen(): ReactElement {
  const t = useTranslate();
  const sections = useContributions((feature) => feature.settingsSections);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <ScreenContent>
        <ContributionList entries={sections} />
        <Button
          label={t('auth.signOut.title')}
          icon="log-out-outline"
          variant="danger"
          onPress={() => setIsSigningOut(true)}
        />
      </ScreenContent>
      <SignOutSheet isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
