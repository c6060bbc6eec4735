import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {AppText} from '../../../components/AppText';
import {FailureNotice} from '../../../components/FailureNotice';
import {Notice} from '../../../components/Notice';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {Stepper} from '../../../components/Stepper';
import {WhenQueueIsRead} from '../../../components/WhenQueueIsRead';
import {useCounter} from '../../../context/PairingContext';
import {usePlatform} from '../../../context/PlatformContext';
import {useObserved} from '../../../hooks/useObserved';
import type {StackProps} from '../../../navigation/routes';
import {countOf} from '../../../utils/wording';
import {refuseForeignCard} from '../refuseForeignCard';
import {CardHistory} from './CardHistory';
import {CardSummary} from './CardSummary';
import {PendingRewards} from './PendingRewards';
import {describeSaveFailure} from './saveWording';
import {useSaveEvent} from './useSaveEvent';

export function CustomerCardScreen({
  navigation,
  route,
}: StackProps<'CustomerCard'>): ReactElement {
  const {serial} = route.params;
  const platform = usePlatform();
  const cards = useObserved(useCounter().cards);
  const view = cards.view(serial);
  const [chosen, setChosen] = useState(1);
  const amount = Math.min(chosen, view.maxStamps);
  const save = useSaveEvent(serial);

  const isForeign = cards.checkOf(serial) === 'foreign';
  useEffect(() => {
    if (isForeign) {
      refuseForeignCard(platform);
      navigation.popTo('Tabs', {screen: 'Scan'});
    }
  }, [isForeign, navigation, platform]);

  const controls = (
    <>
      <FailureNotice
        title="The stamp was not saved"
        error={save.error}
        describe={describeSaveFailure}
      />
      {view.details && view.maxCorrection === 0 && (
        <AppText variant="caption" ink="muted" style={styles.hint}>
          An earned reward cannot be taken back.
        </AppText>
      )}
      <View style={styles.amounts}>
        <ActionButton
          look="link"
          icon="undo-variant"
          title="Take back"
          disabled={view.maxCorrection === 0}
          onPress={() => navigation.navigate('Correction', {serial})}
        />
        <Stepper
          label="Stamps to give"
          value={amount}
          max={view.maxStamps}
          onChange={setChosen}
        />
      </View>
      <ActionButton
        large
        icon="stamper"
        title={amount > 0 ? `Give ${countOf(amount, 'stamp')}` : 'Give'}
        disabled={amount === 0}
        busy={save.isRunning}
        onPress={() => save.run({type: 'stamp', delta: amount})}
      />
    </>
  );

  return (
    <WhenQueueIsRead>
      <ScrollScreen footer={controls}>
        {view.maxStamps === 0 && (
          <Notice
            tone="warning"
            icon="pause-circle"
            title="This card takes no more stamps"
            text="Its program has ended. Rewards already earned can still be given."
          />
        )}
        {view.details && (
          <PendingRewards
            details={view.details}
            onPress={() => navigation.navigate('Reward', {serial})}
          />
        )}
        <CardSummary view={view} adding={amount} />
        {(view.details || view.waitingCount > 0) && (
          <CardHistory history={view.history} />
        )}
      </ScrollScreen>
    </WhenQueueIsRead>
  );
}

const styles = StyleSheet.create({
  hint: {marginHorizontal: 12},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
