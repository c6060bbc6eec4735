import type {RejectCode} from '@countermark/contract';
import type {QueueRow} from '../../services/queue/queueReport';
import {FOREIGN_CARD} from '../../utils/wording';

const REJECTIONS = new Map<string | undefined, string>(
  Object.entries({
    unknown_card: `${FOREIGN_CARD}. The serial may have been mistyped.`,
    insufficient_stamps: 'The card did not have that many stamps to take back.',
    no_pending_reward: 'This reward had already been given.',
    unknown_staff: 'This person is not on the team.',
    staff_inactive: 'This person had already been taken off the team.',
    unknown_branch: "The server does not know this phone's branch.",
    program_inactive: "The card's program had already ended.",
    invalid_event: 'The server could not understand it.',
    id_conflict: 'The server already has a different record in its place.',
  } satisfies Record<RejectCode, string>),
);

/** Why a row needs attention; undefined for one that is only waiting. */
export function explainProblem({state, record}: QueueRow): string | undefined {
  switch (state) {
    case 'rejected':
      return (
        REJECTIONS.get(record?.rejectCode) ??
        `The server refused it (${record?.rejectCode ?? 'no reason given'}).`
      );
    case 'blocked':
      return "The server fails on this one. It is still being tried, and this card's later stamps wait behind it.";
    case 'unreadable':
      return 'It is damaged on this phone and cannot be sent.';
    default:
      return undefined;
  }
}
