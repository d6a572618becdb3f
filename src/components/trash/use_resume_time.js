import {useEffect, useState} from 'react';

import {useServices} from '../hooks/use_services';

/** Returns the time at mount, updated whenever the app state changes. */
export function useResumeTime() {
  const {appState} = useServices();
  const [resumeTime, setResumeTime] = useState(() => Date.now());

  useEffect(
    () => appState.addStateListener(() => setResumeTime(Date.now())),
    [appState],
  );
  return resumeTime;
}
