import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useToast } from '@/hooks/useToast';

const DURATIONS_MS = { success: 3000, danger: 6000, info: 6000 };
const ICONS = { success: 'checkmark-circle', danger: 'alert-circle', info: 'notifications' } as const;

/** Part of each screen, so that it stays clear of that screen's footer and add button. */
export function ToastHost({ hasAddButton }: { hasAddButton?: boolean }): ReactElement | null {
  const palette = usePalette();
  const { toast } = useToast();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!toast || !isFocused) return;
    // The next screen's host continues the timeout instead of restarting it.
    const remainingMs = toast.shownAtMs + DURATIONS_MS[toast.tone] - Date.now();
    const timer = setTimeout(() => useToast.setState({ toast: null }), remainingMs);
    return () => clearTimeout(timer);
  }, [toast, isFocused]);

  if (!toast || !isFocused) return null;
  const backgroundColor = toast.tone === 'danger' ? palette.tones.danger.text : palette.text;
  return (
    <Row
      role="status"
      style={[styles.toast, { backgroundColor, bottom: hasAddButton ? ADD_BUTTON_CLEARANCE : SPACING.lg }]}
    >
      <Icon name={ICONS[toast.tone]} color={palette.surface} />
      <Typography variant="bodyMedium" style={[styles.message, { color: palette.surface }]}>
        {toast.message}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
