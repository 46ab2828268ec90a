import { useEffect, useState } from 'react';

/** Whole seconds until `deadline`, by the clock, so that time spent in the mail app counts. */
export function useCountdown(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  const waiting = now < deadline;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [waiting]);
  return Math.max(0, Math.ceil((deadline - now) / 1000));
}
