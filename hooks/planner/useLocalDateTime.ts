import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import { getLocalDateTime, type LocalDateTime } from '@/lib/planner/calendar';

const POLL_INTERVAL_MS = 20_000;

/** The device's date and time. It changes each minute, and on a return to the foreground. */
export function useLocalDateTime(): LocalDateTime {
  const { getCurrentTime } = useServices();
  const [date, setDate] = useState(() => getLocalDateTime(getCurrentTime()).date);
  const [time, setTime] = useState(() => getLocalDateTime(getCurrentTime()).time);

  useEffect(() => {
    function readClock(): void {
      const now = getLocalDateTime(getCurrentTime());
      setDate(now.date);
      setTime(now.time);
    }
    const timer = setInterval(readClock, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getCurrentTime]);

  return useMemo(() => ({ date, time }), [date, time]);
}
