import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useFormLayout } from './formLayout';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label?: string;
  hint?: string;
  /** Shown without blocking the save. */
  warning?: string | false;
  error?: string;
  /** The controller's `field.ref`. Through it the form scrolls to its first invalid field. */
  focusRef?: Ref<{ focus(): void }>;
  children: ReactNode;
}

/** The label above a control, and the message below it. */
export function FieldFrame({ label, hint, warning, error, focusRef, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  const { scrollToField } = useFormLayout();
  useImperativeHandle(focusRef, () => ({ focus: () => frame.current && scrollToField(frame.current) }));
  const alert = error || warning;
  const alertTone = error ? 'danger' : 'warning';

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {label ? <Typography variant="label">{label}</Typography> : null}
      {children}
      {alert ? (
        <View role="alert" aria-live="polite" style={styles.alert}>
          <Icon name={error ? 'alert-circle' : 'warning-outline'} size={17} tone={alertTone} />
          <Typography variant="caption" tone={alertTone} style={styles.alertText}>
            {alert}
          </Typography>
        </View>
      ) : null}
      {hint && !alert ? (
        <Typography variant="caption" tone="neutral">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  alert: { flexDirection: 'row', gap: SPACING.xs },
  alertText: { flex: 1 },
});
