import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FLOATING_SHADOW } from '../../../theme/shadows';

const HANDLE_HEIGHT = 22;
const TITLE_HEIGHT = 58;
// Differs from TITLE_HEIGHT, or a move that starts before the measurement would end on the collapsed snap point.
const UNMEASURED_CONTENT_HEIGHT = 160;
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;
const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 10 };

type MapSheetProps = {
  children: ReactNode;
  footer: ReactNode;
  maxHeight: number;
  bottomInset: number;
  /** A change of this value expands a collapsed sheet. */
  contentKey: string | undefined;
  onHeightChange: (height: number) => void;
};

const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View pointerEvents="none" style={style}>
    <View className="flex-1 rounded-t-sheet bg-background" style={FLOATING_SHADOW} />
  </View>
);

const SheetHandle = (): ReactElement => (
  <View className="items-center pt-2" style={{ height: HANDLE_HEIGHT }}>
    <View className="h-1 w-10 rounded-full bg-border-strong" />
  </View>
);

/**
 * As tall as its content, up to `maxHeight`, and collapsible to its title. It measures itself instead of
 * using dynamic sizing, because the camera needs the final height before the sheet starts to move.
 */
export const MapSheet = ({
  children,
  footer,
  maxHeight,
  bottomInset,
  contentKey,
  onHeightChange,
}: MapSheetProps): ReactElement => {
  const sheetRef = useRef<BottomSheet>(null);
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [expandedKey, setExpandedKey] = useState(contentKey);
  const topPosition = useSharedValue(0);
  if (expandedKey !== contentKey) {
    setExpandedKey(contentKey);
    setIsCollapsed(false);
  }

  const index = isCollapsed ? COLLAPSED_INDEX : EXPANDED_INDEX;
  const expandedHeight = Math.ceil(
    Math.min(maxHeight, HANDLE_HEIGHT + (contentHeight ?? UNMEASURED_CONTENT_HEIGHT) + footerHeight),
  );
  const collapsedHeight = Math.min(HANDLE_HEIGHT + TITLE_HEIGHT + bottomInset, expandedHeight - 1);
  const height = isCollapsed ? collapsedHeight : expandedHeight;
  const isMeasured = contentHeight !== null;
  const isScrollable = isMeasured && HANDLE_HEIGHT + contentHeight + footerHeight > maxHeight;

  useEffect(() => {
    if (isMeasured) onHeightChange(height);
  }, [isMeasured, height, onHeightChange]);

  // Not through the `index` prop: once it changes, BottomSheet writes a shared value during every render.
  useEffect(() => {
    sheetRef.current?.snapToIndex(index);
  }, [index]);

  // A covered screen can have no height. Both snap points are then at position 0, and the sheet loses its index.
  const restoreIndex = (): void => sheetRef.current?.snapToIndex(index);
  useAnimatedReaction(
    () => topPosition.get() > 0,
    (hasHeight, hadHeight) => {
      if (hasHeight && hadHeight === false) scheduleOnRN(restoreIndex);
    },
  );

  return (
    <BottomSheet
      ref={sheetRef}
      index={EXPANDED_INDEX}
      animatedPosition={topPosition}
      snapPoints={[collapsedHeight, expandedHeight]}
      enableDynamicSizing={false}
      animateOnMount={false}
      // The default would merge the whole sheet into one screen reader element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(newIndex, position) => {
        // The index is negative when the content changed height during a move, leaving the sheet off its snap points.
        if (newIndex < COLLAPSED_INDEX) restoreIndex();
        else if (position > 0) setIsCollapsed(newIndex === COLLAPSED_INDEX);
      }}
    >
      <BottomSheetScrollView
        testID="map-sheet"
        tabIndex={isScrollable ? 0 : undefined}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, measuredHeight) => {
          if (measuredHeight > 0) setContentHeight(measuredHeight);
        }}
      >
        {children}
      </BottomSheetScrollView>
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0) setFooterHeight(layout.height);
        }}
      >
        {footer ? (
          <View className="px-5 pb-1 pt-2">
            {isScrollable && <View className="absolute -top-px left-0 right-0 h-px bg-border" />}
            {footer}
          </View>
        ) : null}
        <View style={{ height: bottomInset }} />
      </View>
    </BottomSheet>
  );
};
