import { useRef, useState } from 'react';
import type { Write } from '../redux/thunks/timers';
import { useStoreDispatch } from './useStore';

export const WRITE_FAILED =
  "Couldn't save. Free some space on the phone and try again.";

/** Dispatches a write and keeps its failure for the screen to show. A double tap writes once. */
export const useWrite = () => {
  const dispatch = useStoreDispatch();
  const [failed, setFailed] = useState(false);
  const isWriting = useRef(false);

  const write = async (thunk: Write): Promise<boolean> => {
    if (isWriting.current) {
      return false;
    }
    isWriting.current = true;
    const succeeded = await dispatch(thunk);
    isWriting.current = false;
    setFailed(!succeeded);
    return succeeded;
  };

  return { write, writeError: failed ? WRITE_FAILED : undefined };
};
