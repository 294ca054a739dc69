import { AppState } from 'react-native';
import { create } from 'zustand';
import { getToday } from '@/utils/dates';

const POLL_INTERVAL_MS = 60_000;

/** The phone's `YYYY-MM-DD` date, which `watchToday` keeps current. */
export const useToday = create(getToday);

/** Calls `onChange` after midnight, a resume on a later day, or a change of time zone. Returns its teardown. */
export function watchToday(onChange: () => void): () => void {
  const updateToday = (): void => useToday.setState(getToday());
  const unsubscribe = useToday.subscribe(onChange);
  const timer = setInterval(updateToday, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', updateToday);
  return () => {
    unsubscribe();
    clearInterval(timer);
    subscription.remove();
  };
}
