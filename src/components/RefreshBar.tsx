import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';

interface Props {
  label: string;
  busy: boolean;
  onRefresh(): void;
}

/** For anyone who cannot pull to refresh, or does not know to. */
export function RefreshBar({label, busy, onRefresh}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText variant="caption" ink="muted" style={styles.label}>
        {label}
      </AppText>
      <ActionButton
        look="link"
        icon="refresh"
        title="Refresh"
        busy={busy}
        onPress={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1, marginLeft: 16},
});
