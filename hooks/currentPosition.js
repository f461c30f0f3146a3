import { useEffect, useRef, useState } from 'react';

import { readCurrentPosition } from '../services/currentPosition';
import { useRuntime } from './runtime';

/** Returns `{ isLocating, fix, problem, locate }`. `locate()` calls `onFix(fix)` on success. */
export function useCurrentPosition(onFix) {
  const runtime = useRuntime();
  const abortControllerRef = useRef(null);
  const [state, setState] = useState({});

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function locate() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ isLocating: true });
    const result = await readCurrentPosition(runtime, signal).catch(() => ({ problem: 'noFix' }));
    setState(result);
    if (result.fix) onFix(result.fix);
  }

  return { ...state, locate };
}
