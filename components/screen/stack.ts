import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteList } from '@/types/navigation';

export const Stack = createNativeStackNavigator<RouteList>();
