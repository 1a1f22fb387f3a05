import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface ModalOverlayProps {
  label: string;
  /** Called on a backdrop tap, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Toasts render behind a modal, so its content must show errors inline. */
export default function ModalOverlay({
  label,
  onClose,
  children,
}: ModalOverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* Android renders a modal outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="absolute inset-0 bg-black/40"
        />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} pointerEvents="box-none">
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
