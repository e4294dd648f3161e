import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { makeStyles } from '@rneui/themed';
import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenErrorBoundary } from '../../components/feedback/ScreenErrorBoundary';
import { getText } from '../../localization/text';
import {
  clearAddFood,
  closeAddFood,
  useAddFoodStore,
  type AddFoodRequest,
} from '../../stores/addFoodStore';
import { ANIMATION_DURATION_MS, radii } from '../../theme/tokens';
import { AddFoodFlow } from './AddFoodFlow';
import { leaveStep, useHasUnsavedInput } from './unsavedInput';

const SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
/** The strip of backdrop that stays visible below the status bar. It ends above the header text. */
const TOP_GAP = 4;

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Pressable
        role="button"
        aria-label={getText('common.close')}
        onPress={() => leaveStep(closeAddFood)}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** Keeps the step's footer above the keyboard and the home indicator. */
function BottomSpacer() {
  const { bottom } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({ height: Math.max(bottom, -keyboardOffset.value) }));
  return <Animated.View style={heightStyle} />;
}

function Sheet({ request }: { request: AddFoodRequest }) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isOpen = useAddFoodStore((state) => state.isOpen);
  const hasUnsavedInput = useHasUnsavedInput();

  useEffect(() => {
    if (isOpen) return undefined;
    sheetRef.current?.close();
    const timeoutId = setTimeout(clearAddFood, ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen]);

  return (
    <View
      // Android would flatten the view while the sheet is open and re-parent it as it closes.
      collapsable={false}
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={getText('addFood.title')}
      onAccessibilityEscape={() => leaveStep(closeAddFood)}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        snapPoints={SNAP_POINTS}
        topInset={insets.top + TOP_GAP}
        enableDynamicSizing={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={!hasUnsavedInput}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        onClose={closeAddFood}
      >
        <ScreenErrorBoundary onBack={closeAddFood}>
          <AddFoodFlow request={request} />
        </ScreenErrorBoundary>
        <BottomSpacer />
      </BottomSheet>
      {/* Absorbs the second tap of a double tap while the sheet closes. */}
      {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

export function AddFoodSheet() {
  const request = useAddFoodStore((state) => state.request);
  useEffect(() => clearAddFood, []);
  return request && <Sheet key={request.id} request={request} />;
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
}));
