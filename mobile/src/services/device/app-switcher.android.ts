import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/**
 * Android pictures the app before it can draw a cover, so the window is marked secure, which also stops screenshots.
 * Returns the function that takes the mark off.
 */
export function hideFromAppSwitcher(): () => void {
  void preventScreenCaptureAsync();
  return () => void allowScreenCaptureAsync();
}
