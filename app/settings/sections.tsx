import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';

const LANGUAGES = ['tr', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function AccountSection(): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useSession().account;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.name} size={48} />}
        title={user.name}
        subtitle={user.email}
        onPress={() => navigation.navigate('NameForm')}
      />
    </RowGroup>
  );
}

export function AppearanceSection(): ReactElement {
  const t = useTranslate();
  const { preferences } = useAppContext();
  const { language, theme } = useStore(preferences);
  return (
    <Card>
      <Typography variant="label">{t('settings.language')}</Typography>
      <SegmentedControl
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={language}
        onChange={(value) => preferences.setState({ language: value })}
      />
      <Typography variant="caption" tone="neutral">
        {t('settings.languageHint')}
      </Typography>
      <Typography variant="label" style={styles.secondLabel}>
        {t('settings.theme')}
      </Typography>
      <SegmentedControl
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => preferences.setState({ theme: value })}
      />
    </Card>
  );
}

export function SecuritySection(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { hasPassword } = useSession().account.user;
  return (
    <>
      <SectionHeader title={t('settings.security')} />
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
          subtitle={t('settings.password.summary')}
          onPress={() => navigation.navigate('PasswordForm')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('settings.devices.title')}
          subtitle={t('settings.devices.summary')}
          onPress={() => navigation.navigate('DeviceList')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ secondLabel: { marginTop: SPACING.sm } });
