import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DeviceContext';

/** Keeps the screen bright and awake while `isEnabled` and the app is in the foreground. */
export function useMaximumBrightness(isEnabled: boolean): void {
  const { display } = useDevice();

  useEffect(() => {
    if (!isEnabled) return;
    function applyBrightness(isMaximum: boolean) {
      (isMaximum ? display.maximizeBrightness() : display.restoreBrightness()).catch((error: unknown) =>
        console.warn('Changing the brightness failed.', error),
      );
    }
    applyBrightness(true);
    // iOS ignores a change from the background, so it is restored as soon as the app is inactive.
    const subscription = AppState.addEventListener('change', (state) => applyBrightness(state === 'active'));
    return () => {
      subscription.remove();
      applyBrightness(false);
    };
  }, [display, isEnabled]);
}
