import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {AppText} from '../../../components/AppText';
import {Prompt} from '../../../components/Prompt';

interface Props {
  hasUnsavedInput: boolean;
}

/** While `hasUnsavedInput` is true, intercepts back navigation and asks for confirmation. */
export function DiscardCorrectionPrompt({
  hasUnsavedInput,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({data: {action}}) => {
    // POP_TO follows a successful save or an `unknown_card` response, never the user's Back.
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <Prompt
      title="Discard this correction?"
      onClose={() => setBlockedAction(undefined)}>
      <AppText>No stamps have been taken back yet.</AppText>
      <ActionButton
        look="danger"
        icon="delete"
        title="Discard"
        onPress={() => {
          setBlockedAction(undefined);
          navigation.dispatch(blockedAction);
        }}
      />
    </Prompt>
  );
}
