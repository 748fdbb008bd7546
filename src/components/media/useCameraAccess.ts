import { useEffect, useState } from 'react';
import { usePlatform } from '../PlatformContext';
import { useIsAppActive } from '../useIsAppActive';

export type CameraAccess = 'pending' | 'granted' | 'denied';

/** Requests the camera once, and notices when the user returns from granting it in Settings. */
export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = usePlatform();
  const isAppActive = useIsAppActive();
  const [access, setAccess] = useState<CameraAccess>('pending');

  useEffect(() => {
    cameraPermission.request().then(
      isGranted => setAccess(isGranted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, [cameraPermission]);

  useEffect(() => {
    if (access === 'denied' && isAppActive) {
      void cameraPermission.check().then(isGranted => isGranted && setAccess('granted'));
    }
  }, [access, cameraPermission, isAppActive]);

  return access;
}
