import { useEffect } from 'react';
import { usePlatform } from '../../components/PlatformContext';
import { useGetPreferencesQuery } from '../../store/queries/practiceQueries';

/** Applies the preference for as long as the caller is mounted. */
export function useKeepScreenOn(): void {
  const { display } = usePlatform();
  const isEnabled = useGetPreferencesQuery().data?.keepScreenOn ?? false;

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display, isEnabled]);
}
