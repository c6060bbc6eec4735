import {
  PASSWORD_MIN_LENGTH,
  resetRequestSchema,
  type ResetCodeReply,
} from '@countermark/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {ActionButton} from '../../components/ActionButton';
import {FailureNotice} from '../../components/FailureNotice';
import {FormField} from '../../components/FormField';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {ScrollScreen} from '../../components/ScrollScreen';
import {usePairing} from '../../context/PairingContext';
import {useAction} from '../../hooks/useAction';

export interface MailedCode extends ResetCodeReply {
  serverUrl: string;
  email: string;
}

interface Props {
  mailed: MailedCode;
  onChanged(): void;
  onStartOver(): void;
}

export function NewPasswordForm({
  mailed: {serverUrl, email, expiresInMinutes},
  onChanged,
  onStartOver,
}: Props): ReactElement {
  const {connectApi} = usePairing().host;
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: {email, code: '', password: ''},
  });
  const change = useAction(
    handleSubmit(async request => {
      await connectApi({serverUrl}).auth.resetPassword(request);
      onChanged();
    }),
  );
  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice title="Password not changed" error={change.error} />
          <ActionButton
            large
            icon="lock-reset"
            title="Change password"
            busy={change.isRunning}
            onPress={change.run}
          />
        </>
      }>
      <Notice
        tone="accent"
        icon="email-check"
        title="Check your e-mail"
        text={`If ${email} belongs to an owner, a code is on its way. It works once, for ${expiresInMinutes} minutes.`}
      />
      <Panel>
        <FormField
          control={control}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <FormField
          control={control}
          name="password"
          label="New password"
          placeholder={`${PASSWORD_MIN_LENGTH} characters or more`}
          secureTextEntry
          autoComplete="new-password"
          onSubmitEditing={() => change.run()}
        />
      </Panel>
      <ActionButton
        look="link"
        title="Get another code"
        onPress={onStartOver}
      />
    </ScrollScreen>
  );
}
