import * as Location from 'expo-location';
import type { Position } from './types';

export async function getPosition(): Promise<Position | 'denied'> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return 'denied';
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}
