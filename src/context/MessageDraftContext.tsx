import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {MessageDraft} from '../services/messages/MessageDraft';
import {usePlatform} from './PlatformContext';
import {requiredContext} from './requiredContext';

const [MessageDraftContext, useMessageDraft] =
  requiredContext<MessageDraft>('message draft');
export {useMessageDraft};

/** Outlives Compose, so going back to change the audience keeps the text. */
export function MessageDraftProvider({
  children,
}: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const [draft] = useState(() => new MessageDraft(() => platform.newId()));
  return <MessageDraftContext value={draft}>{children}</MessageDraftContext>;
}
