import { createElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import type { ModalProps } from 'react-native';

/** Like the mock of React Native's preset, but it also calls `onDismiss`, as iOS does. */
export default function Modal(props: ModalProps): ReactNode {
  const { visible = true, onDismiss } = props;
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) {
      reportDismissal();
    }
  }, [visible]);
  return visible && createElement('Modal', props);
}
