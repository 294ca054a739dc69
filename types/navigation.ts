import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every route and its parameters. A feature's manifest adds its own by declaration merging. */
export interface RouteParameters {
  Tabs: NavigatorScreenParams<Record<string, object | undefined>> | undefined;
}

export type RouteName = keyof RouteParameters;

/** React Navigation accepts a type alias, and no interface, as its parameter list. */
export type RouteList = Pick<RouteParameters, RouteName>;
export type Navigation = Pick<
  NativeStackNavigationProp<RouteList>,
  'navigate' | 'push' | 'replace' | 'popTo' | 'goBack' | 'dispatch'
>;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteList, Name>;
