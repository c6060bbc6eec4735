import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useHeaderHeight} from '@react-navigation/elements';
import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../context/AppearanceContext';
import {PAGE_PADDING} from '../theme/metrics';

export interface ScreenFrameProps extends PropsWithChildren {
  /** The main action, pinned within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
}

/** Keeps a screen clear of the keyboard and the home bar. */
export function ScreenFrame({
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const {background, surface, divider} = usePalette();
  const {bottom} = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBar = {
    paddingBottom: hasTabBar ? 0 : bottom,
    backgroundColor: footer ? surface : background,
  };
  return (
    <View style={[styles.fill, homeBar]}>
      {/* Android draws edge to edge, so it needs the padding as much as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useHeaderHeight()}
        style={styles.fill}>
        <View style={[styles.fill, {backgroundColor: background}]}>
          {children}
        </View>
        {footer ? (
          <View style={[styles.footer, {borderColor: divider}]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    gap: 10,
    padding: PAGE_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
