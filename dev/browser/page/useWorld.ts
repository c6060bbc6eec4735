import {useEffect, useState} from 'react';
import {remote} from '../../api/remote';
import type {World, WorldFunctions} from '../../api/world';

const POLL_MS = 400;

export const outside = remote<WorldFunctions>();

/** The last world that was read, and whether the latest read failed. */
export function useWorld(): {world?: World; isCutOff: boolean} {
  const [world, setWorld] = useState<World>();
  const [isCutOff, setIsCutOff] = useState(false);

  useEffect(() => {
    let isWatching = true;
    void (async () => {
      while (isWatching) {
        const latest = await outside.readWorld().catch(() => undefined);
        setWorld(last => latest ?? last);
        setIsCutOff(!latest);
        await new Promise(done => setTimeout(done, POLL_MS));
      }
    })();
    return () => {
      isWatching = false;
    };
  }, []);

  return {world, isCutOff};
}
