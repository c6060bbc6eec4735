import {Dialog} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';

export interface PromptProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function Prompt({title, onClose, children}: PromptProps): ReactElement {
  return (
    <Dialog
      isVisible
      aria-label={title}
      onBackdropPress={onClose}
      pressableProps={{accessible: false, tabIndex: -1}}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <Tappable aria-label="Cancel" onPress={onClose}>
          <Glyph name="close" ink="muted" />
        </Tappable>
      </View>
      <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingLeft: 16,
  },
  title: {flex: 1},
  body: {gap: 14, padding: 16, paddingTop: 0},
});
