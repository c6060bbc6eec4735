import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import type {SetupReason} from '../../services/pairing/Pairing';
import {countOf} from '../../utils/wording';

export const QUEUE_IS_KEPT =
  'Waiting stamps are kept, and are sent once you pair with the same business.';

function describeLoss(lostEvents: number | null): string {
  if (lostEvents === 0) {
    return 'Its data has been cleared. No stamps were waiting.';
  }
  const lost =
    lostEvents === null
      ? 'any waiting stamps'
      : countOf(lostEvents, 'waiting stamp');
  return `Its data has been cleared, and ${lost} went with it.`;
}

function describe(reason: SetupReason): {title: string; text: string} | null {
  switch (reason.cause) {
    case 'first_launch':
      return null;
    case 'revoked':
      return {
        title: 'The owner signed this phone out',
        text: describeLoss(reason.lostEvents),
      };
    case 'unpaired':
      return {
        title: 'This phone was unpaired',
        text: reason.wasServerTold
          ? 'Its data has been cleared.'
          : 'Its data has been cleared. The server was not told, so sign it out in the dashboard too.',
      };
    case 'device_unknown':
      return {
        title: 'The server no longer knows this phone',
        text: QUEUE_IS_KEPT,
      };
    case 'secret_missing':
      return {title: 'This phone has lost its pairing', text: QUEUE_IS_KEPT};
  }
}

export function SetupReasonNotice({
  reason,
}: {
  reason: SetupReason;
}): ReactElement | null {
  const words = describe(reason);
  return words && <Notice tone="warning" icon="cellphone-off" {...words} />;
}
