import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../context/AppearanceContext';
import {AppText} from './AppText';

export const TITLE_BAR_HEIGHT = 64;

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The white bar over a screen that has no way back. */
export function TitleBar({title, subtitle, children}: Props): ReactElement {
  const {surface, divider} = usePalette();
  const frame = {
    paddingTop: useSafeAreaInsets().top,
    backgroundColor: surface,
    borderColor: divider,
  };
  return (
    <View style={[styles.frame, frame]}>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            ink="accent"
            numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" ink="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderBottomWidth: StyleSheet.hairlineWidth},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TITLE_BAR_HEIGHT,
    paddingVertical: 6,
    paddingLeft: 16,
    paddingRight: 6,
  },
  titles: {flex: 1, marginRight: 6},
});
