import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {ActionButton} from '../../../components/ActionButton';
import {AppText} from '../../../components/AppText';
import {FormField} from '../../../components/FormField';
import {Panel} from '../../../components/Panel';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {useCounter} from '../../../context/PairingContext';
import {useAction} from '../../../hooks/useAction';
import type {StackProps} from '../../../navigation/routes';
import {FOREIGN_CARD} from '../../../utils/wording';

export function ManualEntryScreen({
  navigation,
  route,
}: StackProps<'ManualEntry'>): ReactElement {
  const {cards} = useCounter();
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {typed: route.params?.serial ?? ''},
  });
  const open = useAction(
    handleSubmit(async ({typed}) => {
      const serial = await cards.open(typed);
      if (serial === null) {
        const message = typed.trim() ? FOREIGN_CARD : 'Enter the serial first.';
        setError('typed', {message}, {shouldFocus: true});
      } else if (navigation.isFocused()) {
        navigation.replace('CustomerCard', {serial});
      }
    }),
  );
  return (
    <ScrollScreen
      footer={
        <ActionButton
          large
          icon="card-search"
          title="Open card"
          busy={open.isRunning}
          onPress={open.run}
        />
      }>
      <Panel>
        <FormField
          control={control}
          name="typed"
          label="Card serial"
          autoFocus
          autoCapitalize="characters"
          enterKeyHint="go"
          onSubmitEditing={() => open.run()}
        />
        <AppText variant="caption" ink="muted">
          Look under the code on the customer's wallet card. Capitals do not
          matter; zeros at the start do.
        </AppText>
      </Panel>
    </ScrollScreen>
  );
}
