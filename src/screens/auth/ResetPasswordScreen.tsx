import {resetCodeRequestSchema} from '@countermark/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {FailureNotice} from '../../components/FailureNotice';
import {FormField} from '../../components/FormField';
import {Panel} from '../../components/Panel';
import {ScrollScreen} from '../../components/ScrollScreen';
import {showToast} from '../../components/Toasts';
import {usePairing} from '../../context/PairingContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../hooks/useAction';
import type {StackProps} from '../../navigation/routes';
import {serverAddressSchema} from '../../services/api/serverAddress';
import {NewPasswordForm, type MailedCode} from './NewPasswordForm';
import {ADDRESS_FIELD, EMAIL_FIELD, describeSetupFailure} from './setupForm';

export function ResetPasswordScreen({
  navigation,
  route,
}: StackProps<'ResetPassword'>): ReactElement {
  const {connectApi} = usePairing().host;
  const {allowsPlainHttp} = usePlatform().server;
  const [mailed, setMailed] = useState<MailedCode>();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(
      resetCodeRequestSchema.extend({
        serverUrl: serverAddressSchema(allowsPlainHttp),
      }),
    ),
    defaultValues: route.params,
  });
  const requestCode = useAction(
    handleSubmit(async ({serverUrl, email}) => {
      const reply = await connectApi({serverUrl}).auth.requestResetCode({
        email,
      });
      setMailed({serverUrl, email, ...reply});
    }),
  );

  if (mailed) {
    const {serverUrl, email} = mailed;
    return (
      <NewPasswordForm
        mailed={mailed}
        onStartOver={() => setMailed(undefined)}
        onChanged={() => {
          navigation.popTo('DeviceSetup', {serverUrl, email});
          showToast('success', {
            title: 'Password changed',
            text: 'Sign in with the new one.',
          });
        }}
      />
    );
  }
  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice
            title="No code was sent"
            error={requestCode.error}
            describe={describeSetupFailure}
          />
          <ActionButton
            large
            icon="email-fast"
            title="Send a code"
            busy={requestCode.isRunning}
            onPress={requestCode.run}
          />
        </>
      }>
      <Panel>
        <AppText ink="muted">
          We will e-mail you a code for choosing a new password. Phones that are
          already paired keep working.
        </AppText>
        <FormField control={control} {...ADDRESS_FIELD} />
        <FormField
          control={control}
          {...EMAIL_FIELD}
          onSubmitEditing={() => requestCode.run()}
        />
      </Panel>
    </ScrollScreen>
  );
}
