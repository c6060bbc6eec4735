import {formatProgress, type StampEvent} from '@countermark/contract';
import type {ToastWords} from '../../../components/Toasts';
import type {CardView} from '../../../services/cards/cardView';
import {
  MAX_WAITING_EVENTS,
  QueueFullError,
} from '../../../services/queue/EventQueue';
import {describeFailure} from '../../../utils/describeFailure';
import {
  countOf,
  describeEvent,
  joinDetails,
  serialEnding,
} from '../../../utils/wording';

export function describeSaved(
  event: StampEvent,
  {serial, details}: CardView,
): ToastWords {
  if (!details) {
    return {
      title: `Saved for card ${serialEnding(serial)}`,
      text: joinDetails(describeEvent(event), 'Card not checked yet'),
    };
  }
  const {customerFirstName, counts, program} = details;
  return {
    title: joinDetails(
      customerFirstName,
      formatProgress(counts.stampCount, program.stampsRequired),
    ),
    text: joinDetails(
      describeEvent(event),
      counts.pendingRewards > 0 &&
        `${countOf(counts.pendingRewards, 'reward')} waiting`,
    ),
  };
}

export function describeSaveFailure(error: unknown): string {
  return error instanceof QueueFullError
    ? `This phone already holds ${countOf(
        MAX_WAITING_EVENTS,
        'waiting stamp',
      )}. Connect it to send them first.`
    : describeFailure(error);
}
