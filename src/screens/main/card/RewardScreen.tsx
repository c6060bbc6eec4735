import type {ReactElement} from 'react';
import {ActionButton} from '../../../components/ActionButton';
import {EmptyState} from '../../../components/EmptyState';
import {FailureNotice} from '../../../components/FailureNotice';
import {Notice} from '../../../components/Notice';
import {Panel} from '../../../components/Panel';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {useCounter} from '../../../context/PairingContext';
import {useObserved} from '../../../hooks/useObserved';
import type {StackProps} from '../../../navigation/routes';
import {countOf} from '../../../utils/wording';
import {CardHeading} from './CardHeading';
import {CardTags} from './CardTags';
import {describeSaveFailure} from './saveWording';
import {useSaveEvent} from './useSaveEvent';

export function RewardScreen({route}: StackProps<'Reward'>): ReactElement {
  const {serial} = route.params;
  const view = useObserved(useCounter().cards).view(serial);
  const save = useSaveEvent(serial);
  const {details} = view;
  const pending = details?.counts.pendingRewards ?? 0;
  const canGive = Boolean(details?.givableRewards);

  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice
            title="The reward was not saved"
            error={save.error}
            describe={describeSaveFailure}
          />
          {pending > 0 && !canGive && (
            <Notice
              tone="warning"
              icon="clock-outline"
              text="It can be marked given once the stamp that earned it has been sent."
            />
          )}
          <ActionButton
            large
            look="success"
            icon="check"
            title="Given"
            disabled={!canGive}
            busy={save.isRunning}
            onPress={() => save.run({type: 'reward_given', delta: 0})}
          />
        </>
      }>
      <Panel>
        <CardHeading view={view} />
        {details && pending > 0 ? (
          <EmptyState
            icon="gift"
            tone="success"
            title={details.program.rewardTitle}
            text={`${countOf(pending, 'reward')} waiting`}
          />
        ) : (
          <EmptyState
            icon="gift-open"
            tone="muted"
            title="No reward waiting"
            text="Every reward on this card has been given."
          />
        )}
        <CardTags view={view} />
      </Panel>
    </ScrollScreen>
  );
}
