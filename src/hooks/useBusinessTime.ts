import {useCounter} from '../context/PairingContext';
import {formatTime} from '../utils/formatTime';

/** Formats times in the business's time zone, whatever the phone's. */
export function useBusinessTime(): (at: string | number) => string {
  const {directory, clock} = useCounter();
  return at => formatTime(at, clock.now(), directory.current.business.timezone);
}
