import {
  BottomSheetModal,
  useBottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, TOUCH_TARGET } from "@/theme/tokens";

import { ConfirmDialog } from "../feedback/ConfirmDialog";
import { PaperTexture } from "../illustrations/PaperTexture";

import { useCoverScreens } from "./SheetProvider";

/** A drag must be vertical by this distance first, so that sliders keep horizontal drags. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return (
    <View style={[style, styles.background]}>
      <PaperTexture />
    </View>
  );
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function Backdrop({ animatedIndex, onPress }: BottomSheetBackdropProps & { onPress(): void }) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, opacityStyle]}>
      <Pressable role="button" aria-label="Close" onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

const SetHasUnsavedTextContext = createContext<(hasUnsavedText: boolean) => void>(() => undefined);

/** While `hasUnsavedText`, a swipe does not close the sheet and every other exit asks first. */
export function useGuardSheet(hasUnsavedText: boolean) {
  const setHasUnsavedText = use(SetHasUnsavedTextContext);
  useEffect(() => setHasUnsavedText(hasUnsavedText), [hasUnsavedText, setHasUnsavedText]);
}

/** Returns a function that closes the open sheet without asking. */
export function useCloseSheet() {
  const { dismiss } = useBottomSheetModal();
  return () => {
    Keyboard.dismiss();
    dismiss();
  };
}

interface SheetProps {
  /** The accessible name. */
  label: string;
  /** Called once the sheet has left the screen. Unmount it then. */
  onClosed(): void;
  /**
   * A component that holds the input state and renders a `SheetBody`. It is portalled to
   * `SheetProvider`, so it has no screen's context, and state kept above it would drop keystrokes.
   */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It opens when mounted. */
export function Sheet({ label, onClosed, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [discardStep, setDiscardStep] = useState<"asking" | "confirmed" | null>(null);
  useCoverScreens();
  useEffect(() => modalRef.current?.present(), []);

  function requestClose() {
    if (!hasUnsavedText) return closeSheet();
    Keyboard.dismiss();
    setDiscardStep("asking");
  }

  // A closing sheet ignores new children, so it closes after the render that removes the dialog.
  const onDiscard = useEffectEvent(closeSheet);
  useEffect(() => {
    if (discardStep === "confirmed") onDiscard();
  }, [discardStep]);

  const onBackPress = useEffectEvent(requestClose);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // Android's window is edge to edge and does not resize for the keyboard, so the default
  // `android_keyboardInputMode`, with which the sheet moves itself, is the right one.
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // The backdrop stays large enough to tap, because it is the exit while a swipe is disabled.
      topInset={insets.top + TOUCH_TARGET}
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      enablePanDownToClose={!hasUnsavedText}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={(props) => <Backdrop {...props} onPress={requestClose} />}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={onClosed}
    >
      <View
        role="dialog"
        aria-label={label}
        collapsable={false}
        onAccessibilityEscape={requestClose}
        style={styles.fill}
      >
        <SetHasUnsavedTextContext value={setHasUnsavedText}>{children}</SetHasUnsavedTextContext>
      </View>
      {discardStep === "asking" && (
        <ConfirmDialog
          title="Discard your note?"
          message="What you wrote hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => setDiscardStep("confirmed")}
          onCancel={() => setDiscardStep(null)}
        />
      )}
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
}));
