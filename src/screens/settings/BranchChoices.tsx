import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ChoiceRow} from '../../components/ChoiceRow';
import {FailureNotice} from '../../components/FailureNotice';
import {Spinner} from '../../components/Spinner';
import {useCounter} from '../../context/PairingContext';
import {useAction} from '../../hooks/useAction';
import {useObserved} from '../../hooks/useObserved';
import {branchName} from '../../utils/wording';

export function BranchChoices({onChosen}: {onChosen(): void}): ReactElement {
  const directory = useObserved(useCounter().directory);
  const {branches, device} = directory.current;
  const change = useAction((branchId: string | null) =>
    directory.changeBranch(branchId).then(onChosen),
  );
  if (change.isRunning) {
    return <Spinner label="Changing the branch" />;
  }
  return (
    <>
      <AppText ink="muted">New stamps from this phone count toward it.</AppText>
      <FailureNotice title="Branch not changed" error={change.error} />
      <View role="radiogroup" aria-label="Branch" style={styles.choices}>
        {[...branches.map(({id}) => id), null].map(id => (
          <ChoiceRow
            key={id}
            role="radio"
            title={branchName(branches, id)}
            checked={id === device.branchId}
            onPress={() => change.run(id)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({choices: {marginHorizontal: -16}});
