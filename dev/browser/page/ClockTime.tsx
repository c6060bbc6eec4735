import type {ReactElement} from 'react';

export function ClockTime({at}: {at: string}): ReactElement {
  const text = new Date(at).toLocaleTimeString([], {timeStyle: 'short'});
  return <time dateTime={at}>{text}</time>;
}
