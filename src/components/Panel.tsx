import {Card} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

interface Props extends PropsWithChildren {
  title?: string;
  /** The children are rows that reach the card's edges. */
  flush?: boolean;
}

export function Panel({title, flush, children}: Props): ReactElement {
  return (
    <Card>
      {title !== undefined && (
        <AppText role="heading" variant="strong" style={styles.title}>
          {title}
        </AppText>
      )}
      <View
        style={
          !flush && [styles.body, title !== undefined && styles.underTitle]
        }>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: 16, paddingVertical: 14},
  body: {padding: 16, gap: 14},
  underTitle: {paddingTop: 0},
});
