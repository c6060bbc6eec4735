import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Panel} from '../../components/Panel';
import {PinEntry} from '../../components/PinEntry';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCounter} from '../../context/PairingContext';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useObserved} from '../../hooks/useObserved';
import type {StackProps} from '../../navigation/routes';
import {Initials} from './Initials';

export function PinPadScreen({
  navigation,
  route,
}: StackProps<'PinPad'>): ReactElement {
  const {directory, session} = useCounter();
  const member = useObserved(directory).staffMember(route.params.staffId);
  const isShortScreen = useIsShortScreen();
  if (!member) {
    return (
      <EmptyState
        icon="account-off"
        title="No longer on the team"
        text="Ask the owner if this is a mistake."
        action={{title: 'Pick another name', onPress: navigation.goBack}}
      />
    );
  }
  return (
    <ScrollScreen>
      <View style={styles.person}>
        {!isShortScreen && <Initials name={member.displayName} />}
        <AppText role="heading" variant="title" centered>
          {member.displayName}
        </AppText>
      </View>
      <Panel>
        <PinEntry member={member} onAccepted={() => session.begin(member.id)} />
      </Panel>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  person: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
});
