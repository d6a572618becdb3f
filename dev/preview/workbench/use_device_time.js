import {useEffect, useState} from 'react';

const REFRESH_INTERVAL_MS = 500;

export function useDeviceTime() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return new Date(now);
}
