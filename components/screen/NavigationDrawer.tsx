import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OrganizationScore } from '@/components/OrganizationScore';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Avatar } from '@/components/ui/Avatar';
import { MenuRow } from '@/components/ui/MenuRow';
import { Overlay } from '@/components/ui/Overlay';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContributions } from '@/hooks/useContributions';
import { usePalette } from '@/hooks/usePalette';
import { useMembership, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { joinParts } from '@/utils/text';

interface Props {
  isVisible: boolean;
  onClose(): void;
}

export function NavigationDrawer({ isVisible, onClose }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { sessionManager } = useAppContext();
  const { user, memberships } = useSession().account;
  const membership = useMembership();
  const links = useContributions((feature) => feature.drawerLinks);
  const { closeThenRun, onHidden } = useDeferredAction(onClose);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <Overlay isVisible={isVisible} label={t('common.menu')} edge="left" onClose={onClose} onHidden={onHidden}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.drawer,
            { backgroundColor: palette.surface, paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.sm },
          ]}
        >
          <ScrollView>
            <Row gap="md" style={styles.user}>
              <Avatar name={user.name} size={48} />
              <Fill>
                <Typography variant="bodyStrong">{user.name}</Typography>
                <Typography variant="caption" tone="neutral">
                  {joinParts(t(`common.roles.${membership.role}`), membership.firmName)}
                </Typography>
              </Fill>
            </Row>
            <Typography role="heading" variant="label" tone="neutral" style={styles.heading}>
              {t('shell.organizations')}
            </Typography>
            {memberships.map(({ orgId, orgName }) => {
              const isActive = orgId === membership.orgId;
              return (
                <MenuRow
                  key={orgId}
                  label={orgName ?? t('shell.newOrganization')}
                  icon={isActive ? 'checkmark-circle' : 'business-outline'}
                  tone={isActive ? 'info' : undefined}
                  isHighlighted={isActive}
                  trailing={<OrganizationScore orgId={orgId} />}
                  onPress={() => closeThenRun(() => sessionManager.chooseOrganization(orgId))}
                />
              );
            })}
            <View style={[styles.divider, { backgroundColor: palette.border }]} />
            {links.map(({ order, titleKey, icon, open }) => (
              <MenuRow
                key={order}
                label={t(titleKey)}
                icon={icon}
                onPress={() => closeThenRun(() => open(navigation))}
              />
            ))}
          </ScrollView>
          <MenuRow
            label={t('auth.signOut.title')}
            icon="log-out-outline"
            tone="danger"
            onPress={() => closeThenRun(() => setIsSigningOut(true))}
          />
        </View>
      </Overlay>
      <SignOutSheet isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  drawer: {
    flex: 1,
    width: '82%',
    maxWidth: 340,
    paddingHorizontal: SPACING.sm,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  user: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl },
  heading: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  divider: { height: 1, marginVertical: SPACING.md },
});
