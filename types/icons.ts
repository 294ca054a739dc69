import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

export type GlyphName = IoniconsIconName;
