import * as files from './files';

/** A phone has all of the app's code already. */
export const loadExport = (): Promise<typeof files> => Promise.resolve(files);
