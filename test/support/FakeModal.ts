import { createElement, type ReactElement, useEffect, useRef } from 'react';
import { type ModalProps, Platform } from 'react-native';

/** Like the preset's mock, and calls `onDismiss` as iOS does. */
export function FakeModal(props: ModalProps): ReactElement | null {
  const { visible: isVisible = true, onDismiss } = props;
  const isPresented = useRef(isVisible);

  useEffect(() => {
    const isDismissed = isPresented.current && !isVisible;
    isPresented.current = isVisible;
    if (isDismissed && Platform.OS === 'ios') onDismiss?.();
  }, [isVisible, onDismiss]);

  return isVisible ? createElement('Modal', props) : null;
}
