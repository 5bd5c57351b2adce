import { createElement, type ReactNode, useEffect, useRef } from 'react';
import { type ModalProps, Platform } from 'react-native';

/** React Native's jest mock of Modal, plus the `onDismiss` event that iOS emits after hiding it. */
export function TestModal(props: ModalProps): ReactNode {
  const { visible: isVisible = true, onDismiss } = props;
  const wasVisibleRef = useRef(isVisible);
  useEffect(() => {
    if (wasVisibleRef.current && !isVisible && Platform.OS === 'ios') {
      onDismiss?.();
    }
    wasVisibleRef.current = isVisible;
  }, [isVisible, onDismiss]);
  return isVisible && createElement('Modal', props);
}
