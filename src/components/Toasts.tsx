import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {PAGE_PADDING, CARD_RADIUS} from '../theme/metrics';
import {usePalette} from '../context/AppearanceContext';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {TITLE_BAR_HEIGHT} from './TitleBar';

export interface ToastWords {
  title: string;
  text?: string;
}

export function showToast(
  type: 'success' | 'error',
  {title, text}: ToastWords,
): void {
  Toast.show({type, text1: title, text2: text});
  AccessibilityInfo.announceForAccessibility(`${title}. ${text ?? ''}`);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({
  type,
  text1,
  text2,
}: ToastConfigParams<unknown>): ReactElement {
  const {successFill, errorFill} = usePalette();
  const isSuccess = type === 'success';
  const backgroundColor = isSuccess ? successFill : errorFill;
  return (
    <View role="alert" style={[styles.toast, {backgroundColor}]}>
      <Glyph
        name={isSuccess ? 'check-circle' : 'alert-circle'}
        ink="onFill"
        size={30}
      />
      <View style={styles.words}>
        <AppText variant="title" ink="onFill">
          {text1}
        </AppText>
        {text2 ? <AppText ink="onFill">{text2}</AppText> : null}
      </View>
    </View>
  );
}

// A hidden toast stays mounted, where a screen reader would still find its words.
function renderToast(toast: ToastConfigParams<unknown>): ReactElement | null {
  return toast.isVisible ? <ToastCard {...toast} /> : null;
}

const TOAST_TYPES = {success: renderToast, error: renderToast};

export function Toasts(): ReactElement {
  const topOffset = useSafeAreaInsets().top + TITLE_BAR_HEIGHT + PAGE_PADDING;
  return (
    <Toast config={TOAST_TYPES} topOffset={topOffset} visibilityTime={3000} />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: PAGE_PADDING,
    padding: 14,
    borderRadius: CARD_RADIUS,
    pointerEvents: 'none',
  },
  words: {flex: 1},
});
