import {MESSAGE_MAX_LENGTH, messageTextSchema} from '@countermark/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {ActionButton} from '../../components/ActionButton';
import {FailureNotice} from '../../components/FailureNotice';
import {FormField} from '../../components/FormField';
import {Panel} from '../../components/Panel';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useMessageDraft} from '../../context/MessageDraftContext';
import {useCounter} from '../../context/PairingContext';
import {useAction} from '../../hooks/useAction';
import type {StackProps} from '../../navigation/routes';
import {isOutage} from '../../services/api/ServerLink';
import {describeFailure} from '../../utils/describeFailure';
import {countOf} from '../../utils/wording';
import {LockScreenPreview} from './LockScreenPreview';

const resolver = zodResolver(z.object({text: messageTextSchema}));

function describeSendFailure(error: unknown): string {
  return isOutage(error)
    ? 'Sending needs a connection. Try again: nobody will get it twice.'
    : describeFailure(error);
}

export function MessageComposeScreen({
  navigation,
  route,
}: StackProps<'MessageCompose'>): ReactElement {
  const {recipients, count} = route.params;
  const {link, directory} = useCounter();
  const draft = useMessageDraft();
  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {text: draft.text},
  });
  const typed = useWatch({control, name: 'text'});
  const send = useAction(
    handleSubmit(async () => {
      const outcome = await draft.send(link, recipients);
      // The way back from the result must not lead to Send again.
      navigation.reset({
        index: 1,
        routes: [
          {name: 'Tabs', params: {screen: 'Messages'}},
          {name: 'MessageResult', params: outcome},
        ],
      });
    }),
  );

  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice
            title={
              isOutage(send.error) ? 'No answer from the server' : 'Not sent'
            }
            error={send.error}
            describe={describeSendFailure}
          />
          <ActionButton
            large
            icon="send"
            title={`Send to ${countOf(count, 'customer')}`}
            busy={send.isRunning}
            onPress={send.run}
          />
        </>
      }>
      <Panel>
        <FormField
          control={control}
          name="text"
          label="Message"
          proseLimit={MESSAGE_MAX_LENGTH}
          readOnly={send.isRunning}
          onChangeText={text => (draft.text = text)}
        />
      </Panel>
      <LockScreenPreview
        sender={directory.current.business.name}
        text={typed.trim()}
      />
    </ScrollScreen>
  );
}
