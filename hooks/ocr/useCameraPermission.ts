import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/app/useServices';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks for the camera on mount, and checks again when the teacher returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    async function applyResponse(response: Promise<boolean>): Promise<void> {
      setPermission((await response.catch(() => false)) ? 'granted' : 'denied');
    }
    void applyResponse(camera.requestPermission());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void applyResponse(camera.hasPermission());
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
