import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {PAGE_PADDING} from '../theme/metrics';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';

type Props = ScreenFrameProps & Pick<ScrollViewProps, 'refreshControl'>;

export function ScrollScreen({
  footer,
  refreshControl,
  children,
}: Props): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: PAGE_PADDING, padding: PAGE_PADDING},
});
