import { createContext, type ReactNode, use, useEffect, useId, useState, useSyncExternalStore } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { usePlatform } from '../platform';
import { dismissNotice, Notices } from './notices';
import { Signal } from './signal';
import { Directed } from './stack';
import { useLayout, useTheme } from './theme';

/** For a sheet at the app's root, the next sheet up, or null. A modal goes inside the one that it covers. */
export const SheetAbove = createContext<ReactNode>(undefined);

const openOverlays = new Signal<readonly string[]>([]);

/** The sheet or menu that a component is part of. On a page there is none. */
const OverlayId = createContext<string | undefined>(undefined);

/** Gives the test of whether no sheet or menu covers this component. */
export function useUncoveredTest(): () => boolean {
  const id = use(OverlayId);
  return () => openOverlays.get().at(-1) === id;
}

export function useIsUncovered(): boolean {
  return useSyncExternalStore(openOverlays.subscribe, useUncoveredTest());
}

/** False while a modal is coming up. Until then the one beneath it would take the focus back. */
export const CanTakeFocus = createContext(true);

interface OverlayProps {
  label: string;
  dims?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The layer under a sheet or menu. `Modal` traps the focus, and handles Escape and Back. */
export function Overlay({ label, dims, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const { reducesMotion, isTouch, isWide } = useLayout();
  const platform = usePlatform();
  const { hasOneModal } = platform;
  // `Modal` looks too late: by then a field inside may have taken the focus.
  const [returnFocus] = useState(() => platform.noteFocus?.());
  useEffect(() => returnFocus, [returnFocus]);
  // An earlier notice would lie over the title and the Close button.
  useEffect(dismissNotice, []);
  const above = use(SheetAbove);
  const id = useId();
  const isCovered = useSyncExternalStore(openOverlays.subscribe, () =>
    openOverlays.get().slice(0, -1).includes(id),
  );
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    openOverlays.set([...openOverlays.get(), id]);
    return () => openOverlays.set(openOverlays.get().filter((other) => other !== id));
  }, [id]);

  // Dialogs of different widths would pile up, each with its own Close button and its own shade.
  const stepsAside = isWide && isCovered && Boolean(above);
  const layer = (
    <>
      <OverlayId value={id}>
        <Directed style={{ flex: 1, opacity: stepsAside ? 0 : 1 }} onAccessibilityEscape={onClose}>
          {/* Not a Pressable, which would take the first focus. */}
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={[StyleSheet.absoluteFill, dims && { backgroundColor: colors.backdrop }]}
          />
          <SheetAbove value={undefined}>{children}</SheetAbove>
          <UncoveredNotices />
        </Directed>
      </OverlayId>
      {above}
    </>
  );

  if (hasOneModal && above !== undefined) {
    return (
      <View accessibilityViewIsModal aria-label={label} style={StyleSheet.absoluteFill}>
        {layer}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isTouch && !reducesMotion && !hasOneModal ? 'fade' : 'none'}
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
      onShow={() => setIsShown(true)}
    >
      <CanTakeFocus value={isShown}>{layer}</CanTakeFocus>
    </Modal>
  );
}

/** Notices show in the top layer alone, where they can be both seen and heard. */
export function UncoveredNotices() {
  return useIsUncovered() && <Notices />;
}
