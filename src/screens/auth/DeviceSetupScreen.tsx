import {loginRequestSchema, nameSchema} from '@countermark/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {DiscardWarning} from '../../components/DiscardWarning';
import {FailureNotice} from '../../components/FailureNotice';
import {FormField} from '../../components/FormField';
import {Panel} from '../../components/Panel';
import {ScrollScreen} from '../../components/ScrollScreen';
import {usePairing} from '../../context/PairingContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../hooks/useAction';
import {useObserved} from '../../hooks/useObserved';
import type {StackProps} from '../../navigation/routes';
import {serverAddressSchema} from '../../services/api/serverAddress';
import {
  WouldDiscardError,
  type PairingRequest,
} from '../../services/pairing/Pairing';
import {countOf} from '../../utils/wording';
import {ADDRESS_FIELD, EMAIL_FIELD, describeSetupFailure} from './setupForm';
import {SetupReasonNotice} from './SetupReasonNotice';

export function DeviceSetupScreen({
  navigation,
  route,
}: StackProps<'DeviceSetup'>): ReactElement {
  const pairing = useObserved(usePairing());
  const {server} = usePlatform();
  const {control, handleSubmit, getValues, reset, setFocus} = useForm({
    resolver: zodResolver(
      loginRequestSchema.extend({
        serverUrl: serverAddressSchema(server.allowsPlainHttp),
        deviceName: nameSchema,
      }),
    ),
    defaultValues: {
      serverUrl: pairing.marker?.serverUrl ?? server.suggestedAddress,
      email: '',
      password: '',
      deviceName: pairing.marker?.deviceName ?? 'Counter phone',
    },
  });
  const pair = useAction((request: PairingRequest, discards: number) =>
    pairing.pair(request, discards),
  );
  const atRisk = pair.error instanceof WouldDiscardError ? pair.error.count : 0;
  const submit = (discards: number): Promise<void> =>
    handleSubmit(request => pair.run(request, discards))();

  // A password reset hands back the address and e-mail that it worked with.
  useEffect(() => {
    if (route.params) {
      reset({...getValues(), ...route.params, password: ''});
    }
  }, [route.params, reset, getValues]);

  return (
    <ScrollScreen
      footer={
        atRisk > 0 ? (
          <>
            <DiscardWarning
              count={atRisk}
              text="This sign-in is for another business. To keep them, sign in to the one they were given for."
            />
            <ActionButton
              large
              look="danger"
              icon="delete"
              title={`Discard ${countOf(atRisk, 'stamp')} and pair`}
              onPress={() => submit(atRisk)}
            />
            <ActionButton
              look="link"
              title="Try this sign-in instead"
              onPress={() => submit(0)}
            />
          </>
        ) : (
          <>
            <FailureNotice
              title="Not paired"
              error={pair.error}
              describe={describeSetupFailure}
            />
            <ActionButton
              large
              icon="cellphone-link"
              title="Pair this phone"
              busy={pair.isRunning}
              onPress={() => submit(0)}
            />
          </>
        )
      }>
      {pairing.state.phase === 'setup' && (
        <SetupReasonNotice reason={pairing.state.reason} />
      )}
      <Panel title="Set up this phone">
        <AppText ink="muted">
          The owner signs in once. After that, the team unlocks it with their
          PINs.
        </AppText>
        <FormField
          control={control}
          {...ADDRESS_FIELD}
          onSubmitEditing={() => setFocus('email')}
        />
        <FormField
          control={control}
          {...EMAIL_FIELD}
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submit(0)}
        />
        <FormField
          control={control}
          name="deviceName"
          label="Name for this phone"
          autoCapitalize="sentences"
        />
      </Panel>
      <ActionButton
        look="link"
        title="Forgot your password?"
        onPress={() => {
          const {serverUrl, email} = getValues();
          navigation.navigate('ResetPassword', {serverUrl, email});
        }}
      />
    </ScrollScreen>
  );
}
