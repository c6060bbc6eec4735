import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palettes';
import {ActionButton, type ActionButtonProps} from './ActionButton';
import {AppText} from './AppText';
import {Disc} from './Disc';
import {Glyph, type GlyphName} from './Glyph';

export interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  text: string;
  tone?: Tone;
  action?: ActionButtonProps;
}

export function EmptyState({
  icon,
  title,
  text,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Disc size={80} tone={tone}>
        <Glyph name={icon} ink={tone} size={40} />
      </Disc>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText ink="muted" centered>
        {text}
      </AppText>
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 20,
  },
  action: {minWidth: 190, maxWidth: '100%', marginTop: 8},
});
