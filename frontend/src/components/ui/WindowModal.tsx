import { createContext, useContext, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** The window's own insets, where a banner has taken the top one from the screens below it. */
export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** For what lies in a `WindowModal`, which covers the banners too. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return useContext(WindowInsetsContext) ?? insets;
}

// Without these an iPhone turns to portrait for every modal.
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** A modal that covers the whole window, system bars included, and turns with the phone. */
export function WindowModal(props: ModalProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      {...props}
    />
  );
}
