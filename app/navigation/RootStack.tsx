import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Stack } from '@/components/screen/stack';
import { usePalette } from '@/hooks/usePalette';

/** A themed navigation container around one stack of `children`. */
export function RootStack({ children }: { children: ReactNode }): ReactElement {
  const { isDark, primary, background, surface, text, border } = usePalette();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card: surface, text, border } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
