import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { IconButton } from '../buttons/IconButton';
import { useScrollToFocusedInput } from '../layout/useScrollToFocusedInput';
import { IsOverlayOpenContext, OVERLAY_TRANSITION_MS } from './Overlay';
import { useAndroidBack } from './useAndroidBack';

const ANIMATION_CONFIG = { duration: OVERLAY_TRANSITION_MS };
const CLOSED_INDEX = -1;
const TOP_GAP = spacing.sm;

export interface SheetSurfaceProps {
  title: string;
  onClose: () => void;
  /** False blocks every way of closing, for example while a request is in flight. */
  dismissible?: boolean;
  children: ReactNode;
}

/** Text fields need no special input here: `UiProvider` keeps the host above the keyboard. */
export function SheetSurface({ title, onClose, dismissible = true, children }: SheetSurfaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = use(IsOverlayOpenContext);
  const sheetRef = useRef<BottomSheet>(null);
  const [maxHeight, setMaxHeight] = useState<number>();
  const { contentRef, scrollViewProps } = useScrollToFocusedInput();
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  function requestClose() {
    if (isOpen && dismissible) onClose();
  }

  // The second tap of a double tap on the opening button lands on the scrim while it fades in.
  function handleScrimPress() {
    if (Math.round(animatedIndex.get()) !== CLOSED_INDEX) requestClose();
  }

  // The library ignores a move to offset 0 after its container shrinks, which would leave a tall
  // sheet behind the keyboard. The gap keeps the offset above 0.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // Behind the lock, the height is zero.
    if (layout.height > 0) setMaxHeight(layout.height - insets.top - TOP_GAP);
  }

  useAnnouncement(title);
  useAndroidBack(isOpen, requestClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top}
        maxDynamicContentSize={maxHeight}
        enablePanDownToClose={dismissible}
        enableOverDrag={false}
        // Removes the off-screen padding that the library reserves for over-drag.
        overDragResistanceFactor={0}
        onClose={requestClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // The defaults merge the content into one slider named "Bottom Sheet".
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView {...scrollViewProps}>
          <View
            ref={contentRef}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <View style={styles.titleRow}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="neutral"
                label={t('common.close')}
                disabled={!dismissible}
                onPress={requestClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.sheetGutter },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -6,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
}));
