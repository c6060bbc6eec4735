import {formatProgress} from '@countermark/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../context/AppearanceContext';
import {AppText} from './AppText';

const BOX = 100;
const STROKE = 8;
const RADIUS = (BOX - STROKE) / 2;

function pointAt(turns: number): string {
  const angle = turns * 2 * Math.PI;
  const x = BOX / 2 + RADIUS * Math.sin(angle);
  return `${x} ${BOX / 2 - RADIUS * Math.cos(angle)}`;
}

/** One arc for each stamp from `first` up to `end`, clockwise from the top. */
function segments(first: number, end: number, total: number): string {
  const gap = Math.min(0.005, 0.14 / total);
  return Array.from({length: end - first}, (_, at) => {
    const from = pointAt((first + at) / total + gap);
    const to = pointAt((first + at + 1) / total - gap);
    return `M${from}A${RADIUS} ${RADIUS} 0 0 1 ${to}`;
  }).join('');
}

interface Props {
  stamps: number;
  required: number;
  /** About to be given: drawn paler, ahead of the rest. */
  adding: number;
  size: number;
}

export function ProgressRing({
  stamps,
  required,
  adding,
  size,
}: Props): ReactElement {
  const {accent, disabled} = usePalette();
  const reached = Math.min(stamps + adding, required);
  const progress = formatProgress(stamps, required);
  return (
    <View
      accessible
      role="img"
      aria-label={`${stamps} of ${required} stamps`}
      style={[styles.ring, {width: size, height: size}]}>
      <Svg
        viewBox={`0 0 ${BOX} ${BOX}`}
        width={size}
        height={size}
        fill="none"
        strokeWidth={STROKE}
        style={StyleSheet.absoluteFill}>
        <Path d={segments(0, stamps, required)} stroke={accent} />
        <Path
          d={segments(stamps, reached, required)}
          stroke={accent}
          opacity={0.4}
        />
        <Path d={segments(reached, required, required)} stroke={disabled} />
      </Svg>
      {/* Sized to the ring, which is already larger than any text setting needs. */}
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{fontSize: size * 0.24}}>
        {progress}
      </AppText>
      <AppText variant="caption" ink="muted" maxFontSizeMultiplier={1.3}>
        {required - stamps} to go
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
});
