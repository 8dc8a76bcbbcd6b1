import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useCallback, useContext, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBack, useIsTablet } from "../hooks";
import { colors } from "../theme/tokens";
import { IconButton } from "./IconButton";
import { useOpenSheetRegistration } from "./openSheets";
import { Typography } from "./Typography";

const DIALOG_WIDTH = 480;
const BACKGROUND_STYLE = { backgroundColor: colors.sheetBackground, borderRadius: 28 };
const ATTACHED_STYLE = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };
const HANDLE_STYLE = { width: 36, backgroundColor: colors.borderStrong };
const OPEN_ANIMATION = { duration: 260 };
const CLOSE_ANIMATION = { duration: 200 };

function useBackdrop(opacity) {
  return useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        opacity={opacity}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityLabel="Close sheet"
      />
    ),
    [opacity],
  );
}

/**
 * A sheet as tall as its content, and a dialog on tablets. Its children are rendered outside the
 * screen's tree, so they navigate with openScreen. A form with text fields belongs on a FormScreen.
 */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  backdropOpacity = 0.6,
  isContentDraggable = true,
  children,
}) {
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isDialog = useIsTablet();
  const sideMargin = isDialog ? (width - DIALOG_WIDTH) / 2 : Math.max(insets.left, insets.right);
  const screenNavigation = useContext(NavigationContext);
  const renderBackdrop = useBackdrop(backdropOpacity);

  useOpenSheetRegistration(isOpen);
  useAndroidBack(isOpen, onClose);
  // A sheet is drawn above the navigator, so it would cover a screen that a notification or a link opens.
  useEffect(
    () => (isOpen ? screenNavigation?.addListener("blur", () => onClose()) : undefined),
    [isOpen, onClose, screenNavigation],
  );
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss(CLOSE_ANIMATION);
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    // isPresentedRef is still true only when the user dismissed the sheet by a swipe or the backdrop.
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      animationConfigs={OPEN_ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundStyle={[BACKGROUND_STYLE, !isDialog && ATTACHED_STYLE]}
      bottomInset={isDialog ? height / 5 : 0}
      detached={isDialog}
      enableContentPanningGesture={isContentDraggable}
      handleIndicatorStyle={HANDLE_STYLE}
      stackBehavior="push"
      style={{ marginHorizontal: sideMargin }}
      topInset={insets.top + 16}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-hidden={!isOpen}
          className="gap-3 px-4"
          style={{ paddingBottom: 16 + (isDialog ? 0 : insets.bottom) }}
          onAccessibilityEscape={onClose}
        >
          {Boolean(title) && <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHeader({ title, subtitle, onClose }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Typography role="heading" variant="headline">
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="footnote" tone="textMuted">
            {subtitle}
          </Typography>
        )}
      </View>
      <IconButton icon={X} label="Close" surface="control" onPress={onClose} />
    </View>
  );
}
