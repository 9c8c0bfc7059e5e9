import { millisecondsIn } from '@paraph/domain/rules/time';
import { useEffect, useReducer } from 'react';

/** The present. The caller renders again each minute, so deadlines pass. */
export function useNow(): Date {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, millisecondsIn({ minutes: 1 }));
    return () => clearInterval(timer);
  }, []);

  return new Date();
}
