import {
  REASON_MAX_LENGTH,
  formatProgress,
  reasonSchema,
} from '@countermark/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {ActionButton} from '../../../components/ActionButton';
import {AppText} from '../../../components/AppText';
import {FailureNotice} from '../../../components/FailureNotice';
import {FormField} from '../../../components/FormField';
import {Panel} from '../../../components/Panel';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {Stepper} from '../../../components/Stepper';
import {useCounter} from '../../../context/PairingContext';
import {useObserved} from '../../../hooks/useObserved';
import type {StackProps} from '../../../navigation/routes';
import {countOf} from '../../../utils/wording';
import {CardHeading} from './CardHeading';
import {DiscardCorrectionPrompt} from './DiscardCorrectionPrompt';
import {describeSaveFailure} from './saveWording';
import {useSaveEvent} from './useSaveEvent';

const resolver = zodResolver(z.object({reason: reasonSchema}));

export function CorrectionScreen({
  route,
}: StackProps<'Correction'>): ReactElement {
  const {serial} = route.params;
  const view = useObserved(useCounter().cards).view(serial);
  const [chosen, setChosen] = useState(1);
  const amount = Math.min(chosen, view.maxCorrection);
  const {control, handleSubmit, formState} = useForm({
    resolver,
    defaultValues: {reason: ''},
  });
  const save = useSaveEvent(serial);
  const {details} = view;
  const from = details
    ? formatProgress(details.counts.stampCount, details.program.stampsRequired)
    : 'this card';

  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice
            title="The correction was not saved"
            error={save.error}
            describe={describeSaveFailure}
          />
          <ActionButton
            large
            icon="check"
            title="Confirm"
            disabled={amount === 0}
            busy={save.isRunning}
            onPress={handleSubmit(({reason}) =>
              save.run({type: 'correction', delta: -amount, reason}),
            )}
          />
        </>
      }>
      <Panel>
        <CardHeading view={view} />
        <Stepper
          label="Stamps to take back"
          value={amount}
          max={view.maxCorrection}
          onChange={setChosen}
        />
        <AppText ink="muted" centered>
          Takes {countOf(amount, 'stamp')} back from {from}
        </AppText>
      </Panel>
      <Panel>
        <FormField
          control={control}
          name="reason"
          label="Reason, logged with your name"
          placeholder="For example, stamped twice"
          proseLimit={REASON_MAX_LENGTH}
        />
      </Panel>
      <DiscardCorrectionPrompt hasUnsavedInput={formState.isDirty} />
    </ScrollScreen>
  );
}
