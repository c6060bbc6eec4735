import type {Branch, StampEvent} from '@countermark/contract';

export const FOREIGN_CARD = 'Not a card from this business';

const numbers = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numbers.format(value);
}

export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${Math.abs(count) === 1 ? '' : 's'}`;
}

export function formatCountdown(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Tells apart customers who share a first name. */
export function serialEnding(serial: string): string {
  return `#${Array.from(serial).slice(-4).join('')}`;
}

export function initialsOf(name: string): string {
  const [first = '?', ...others] = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function describeEvent({
  type,
  delta,
}: Pick<StampEvent, 'type' | 'delta'>): string {
  switch (type) {
    case 'stamp':
      return `+${countOf(delta, 'stamp')}`;
    case 'correction':
      return `${countOf(-delta, 'stamp')} taken back`;
    case 'reward_given':
      return 'Reward given';
  }
}

/** Keeps a right-to-left name from reordering the words and numbers beside it. */
export function isolate(name: string): string {
  return /[\u0590-\u08ff]/.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.flatMap(part => (part ? isolate(part) : [])).join(' · ');
}

export function branchName(
  branches: Branch[],
  branchId: string | null,
): string {
  if (branchId === null) {
    return 'No branch';
  }
  return branches.find(({id}) => id === branchId)?.name ?? 'New branch';
}
