import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';

const ANIMATIONS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  left: { animationIn: 'slideInLeft', animationOut: 'slideOutLeft' },
} as const;

interface Props {
  isVisible: boolean;
  label: string;
  edge: keyof typeof ANIMATIONS;
  children: ReactNode;
  onClose(): void;
  /** Called when the native modal is dismissed. iOS cannot present another one before then. */
  onHidden?(): void;
}

/** A modal that slides in from `edge` over a dimmed screen. */
export function Overlay({ isVisible, label, edge, children, onClose, onHidden }: Props): ReactElement {
  // react-native-modal calls onModalHide before the native dismissal. Only iOS reports that, through onDismiss.
  const hiddenHandler = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      {...ANIMATIONS[edge]}
      {...hiddenHandler}
      isVisible={isVisible}
      aria-label={label}
      accessibilityViewIsModal
      backdropOpacity={0.45}
      animationInTiming={220}
      animationOutTiming={180}
      onModalWillShow={() => Keyboard.dismiss()}
      // A tap that is meant to close the keyboard must not discard the typed text.
      onBackdropPress={() => (KeyboardController.isVisible() ? Keyboard.dismiss() : onClose())}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0, justifyContent: 'flex-end' } });
