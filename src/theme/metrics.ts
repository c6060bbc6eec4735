import {StyleSheet} from 'react-native';

export const TOUCH_TARGET = 48;
export const PAGE_PADDING = 12;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 10;
export const PRESSED_OPACITY = 0.6;
/** How many screens of a long list are rendered at once. */
export const LIST_WINDOW = 5;

export const typeScale = StyleSheet.create({
  display: {fontSize: 28, fontWeight: 'bold'},
  title: {fontSize: 20, fontWeight: 'bold'},
  strong: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  caption: {fontSize: 14, lineHeight: 19},
});
