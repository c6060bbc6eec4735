import type {StaffMember} from '@countermark/contract';
import {useContext, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useObserved} from '../hooks/useObserved';
import {usePairing} from './PairingContext';
import {requiredContext} from './requiredContext';

const [StaffContext, useStaff] = requiredContext<StaffMember>(
  'signed-in staff member',
);
export {useStaff};

export function useStaffIfSignedIn(): StaffMember | undefined {
  return useContext(StaffContext);
}

/** Says who is signed in, and counts every touch as a sign that they are still here. */
export function StaffProvider({children}: PropsWithChildren): ReactElement {
  const session = useObserved(useObserved(usePairing()).counter?.session);
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={() => {
        session?.noteActivity();
        return false;
      }}>
      <StaffContext value={session?.staff}>{children}</StaffContext>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
