import type { InstallSteps } from './home-screen';

export function installSteps(): InstallSteps | null {
  if (!matchMedia('(pointer: coarse) and (display-mode: browser)').matches) return null;
  return navigator.vendor.startsWith('Apple') ? 'shareSheet' : 'browserMenu';
}
