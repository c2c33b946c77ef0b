import { useEffect } from 'react';
import { useServices } from './use-services';

export function useKeepAwake(isEnabled: boolean): void {
  const { screenWake } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    screenWake.setKeepAwake(true);
    return () => screenWake.setKeepAwake(false);
  }, [screenWake, isEnabled]);
}
