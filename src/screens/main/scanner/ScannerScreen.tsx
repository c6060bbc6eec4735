import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {QueueBanner} from '../../../components/QueueBanner';
import {hideToast} from '../../../components/Toasts';
import {usePlatform} from '../../../context/PlatformContext';
import type {TabProps} from '../../../navigation/routes';
import {PAGE_PADDING} from '../../../theme/metrics';
import {overlayColors} from '../../../theme/palettes';
import {CameraUnavailable} from './CameraUnavailable';
import {RewardOffer} from './RewardOffer';
import {useCodeReader} from './useCodeReader';
import {Viewfinder} from './Viewfinder';

const BANNER_GRACE_MS = 2000;

export function ScannerScreen({
  navigation,
  route,
}: TabProps<'Scan'>): ReactElement {
  const platform = usePlatform();
  const {useCameraAccess, CameraView} = platform.scanner;
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const {onCode, isLookingUp} = useCodeReader(navigation);
  useFocusEffect(useCallback(() => platform.keepAwake(), [platform]));
  // The last customer's toast must not cover the next screen.
  useFocusEffect(useCallback(() => hideToast, []));

  const canScan = access.status === 'granted' && !hasFailed;
  const serial = route.params?.lastSerial;
  return (
    <View style={[styles.screen, canScan && styles.behindCamera]}>
      {canScan ? (
        <>
          <View style={StyleSheet.absoluteFill}>
            <CameraView
              active={isFocused}
              onCode={onCode}
              onFailure={() => setHasFailed(true)}
            />
          </View>
          <Viewfinder isLookingUp={isLookingUp} />
        </>
      ) : (
        <CameraUnavailable
          access={access}
          onRetry={() => setHasFailed(false)}
        />
      )}
      <View style={styles.controls}>
        {serial !== undefined && (
          <RewardOffer
            serial={serial}
            onPress={() => navigation.navigate('Reward', {serial})}
          />
        )}
        <QueueBanner
          graceMs={BANNER_GRACE_MS}
          onPress={() => navigation.navigate('WaitingStamps')}
        />
        <ActionButton
          look="secondary"
          icon="keyboard-outline"
          title="Enter serial"
          onPress={() => {
            navigation.setParams({lastSerial: undefined});
            navigation.navigate('ManualEntry');
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  behindCamera: {backgroundColor: overlayColors.ground},
  controls: {gap: 8, padding: PAGE_PADDING, paddingTop: 0},
});
