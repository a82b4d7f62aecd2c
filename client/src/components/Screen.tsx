import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from './Divider';
import { FontScaleLimit } from './FontScaleLimit';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';

// Keeps a focused field's error message visible between its caret and the footer.
const CARET_CLEARANCE_POINTS = 56;

type ScreenProps = {
  children: ReactNode;
  title?: string;
  /** `tab`: a large title, and the tab bar covers the bottom inset. `back`: a back button beside `title`. */
  header?: 'tab' | 'back' | 'none';
  headerRight?: ReactNode;
  onBack?: () => void;
  /** Pinned to the bottom edge, or to the keyboard while it is open. */
  footer?: ReactNode;
  /** False when `children` contains its own list: the content then has no padding and shrinks above the keyboard. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentClassName?: string;
};

export const Screen = ({
  children,
  title,
  header = 'back',
  headerRight,
  onBack,
  footer,
  isScrollable = true,
  refreshControl,
  contentClassName,
}: ScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  const bottomInset = header === 'tab' ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;

  const footerView = footer ? (
    <View className="bg-background" style={{ paddingBottom: bottomInset }}>
      {isOverflowing && <Divider className="absolute inset-x-0 top-0" />}
      <View
        className="gap-2 px-5 py-3"
        onLayout={(event) => {
          setFooterHeight(event.nativeEvent.layout.height);
        }}
      >
        <FontScaleLimit>{footer}</FontScaleLimit>
      </View>
    </View>
  ) : null;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header === 'back' && (
        <ScreenHeader title={title} onBack={onBack}>
          {headerRight}
        </ScreenHeader>
      )}
      {header === 'tab' && (
        <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
          {headerRight}
        </View>
      )}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + CARET_CLEARANCE_POINTS}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onLayout={(event) => {
              setViewportHeight(event.nativeEvent.layout.height);
            }}
            onContentSizeChange={(_width, height) => {
              setContentHeight(height);
            }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: contentBottomInset }}
          >
            <View className={clsx('grow px-5 pb-6 pt-2', contentClassName)}>{children}</View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
          <View className={clsx('flex-1', contentClassName)} style={{ paddingBottom: contentBottomInset }}>
            {children}
          </View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
};
