/** The writers are a file of their own on the web, which the service worker keeps for use offline. */
export const loadExport = () => import('./files');
