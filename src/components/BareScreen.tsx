import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {usePalette} from '../context/AppearanceContext';

/** A page for when there is no navigator: at launch and after a crash. */
export function BareScreen({children}: PropsWithChildren): ReactElement {
  const backgroundColor = usePalette().background;
  return (
    <SafeAreaView style={[styles.page, {backgroundColor}]}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
