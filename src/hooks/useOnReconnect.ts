import {useEffect, useEffectEvent} from 'react';
import {useCounter} from '../context/PairingContext';

/** Lets a screen that could not load recover without being asked. */
export function useOnReconnect(recover: () => void): void {
  const {link} = useCounter();
  const onLinkChange = useEffectEvent(() => link.isOnline && recover());
  useEffect(() => link.subscribe(() => onLinkChange()), [link]);
}
