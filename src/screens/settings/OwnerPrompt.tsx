import {useState, type ReactElement} from 'react';
import {PinEntry} from '../../components/PinEntry';
import {Prompt, type PromptProps} from '../../components/Prompt';
import {useCounter} from '../../context/PairingContext';
import {useStaff} from '../../context/StaffContext';

/** Asks for the PIN again, since a shared phone is often left signed in. */
export function OwnerPrompt({children, ...prompt}: PromptProps): ReactElement {
  const owner = useStaff();
  const [isProven, setIsProven] = useState(useCounter().session.isSettingUp);
  return (
    <Prompt {...prompt}>
      {isProven ? (
        children
      ) : (
        <PinEntry member={owner} onAccepted={() => setIsProven(true)} />
      )}
    </Prompt>
  );
}
