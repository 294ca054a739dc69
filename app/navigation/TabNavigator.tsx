import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContributionList } from '@/components/screen/ContributionList';
import { Stack } from '@/components/screen/stack';
import { Icon } from '@/components/ui/Icon';
import { FONT_FAMILIES } from '@/constants/typography';
import { useContributions } from '@/hooks/useContributions';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { FEATURES } from './features';
import { listFeatureScreens } from './featureScreens';

const TAB_BAR_HEIGHT = 56;
const Tabs = createBottomTabNavigator();

/** Each tab is a native stack, so a list opens within the tab that the user is on. */
export function TabNavigator(): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasFieldEntries = useContributions((feature) => feature.fieldEntries).length > 0;
  const tabs = useContributions((feature) => feature.tabs).filter(
    ({ routeName }) => routeName !== 'FieldEntry' || hasFieldEntries,
  );
  const effects = useContributions((feature) => feature.effects);

  return (
    <>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: palette.secondaryText,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {tabs.map(({ routeName, titleKey, icon, activeIcon, Badge }) => (
          <Tabs.Screen
            key={routeName}
            name={`${routeName}Tab`}
            options={{
              title: t(titleKey),
              tabBarAccessibilityLabel: t(titleKey),
              tabBarIcon: ({ focused, color }) => (
                <View>
                  <Icon name={focused ? activeIcon : icon} size={24} color={color} />
                  {Badge && <Badge />}
                </View>
              ),
            }}
          >
            {() => (
              <Stack.Navigator initialRouteName={routeName} screenOptions={{ headerShown: false }}>
                {listFeatureScreens(FEATURES, 'listScreens')}
              </Stack.Navigator>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <ContributionList entries={effects} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: -4, fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 15 },
});
