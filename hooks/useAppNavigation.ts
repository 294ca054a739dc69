import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '@/types/navigation';

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}
