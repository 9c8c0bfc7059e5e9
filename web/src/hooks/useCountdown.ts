import { useEffect, useState } from 'react';

/** Counts by the clock: a phone stops timers while its mail app is in front. */
export function useCountdown(): [number, (seconds: number) => void] {
  const [{ now, endsAt }, setTimes] = useState({ now: 0, endsAt: 0 });

  useEffect(() => {
    if (now >= endsAt) {
      return;
    }
    const tick = setTimeout(() => setTimes({ now: Date.now(), endsAt }), 1000);
    return () => clearTimeout(tick);
  }, [now, endsAt]);

  function start(seconds: number): void {
    const startedAt = Date.now();
    setTimes({ now: startedAt, endsAt: startedAt + seconds * 1000 });
  }

  return [Math.max(0, Math.ceil((endsAt - now) / 1000)), start];
}
