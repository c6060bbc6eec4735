import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../context/AppearanceContext';

export function Spinner({label}: {label: string}): ReactElement {
  const {accent} = usePalette();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 32}});
