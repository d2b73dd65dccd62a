import { create } from 'zustand';

import { createFormat, type Format } from './formats';
import type { Conventions } from './formats/conventions';
import { i18n } from './instance';
import { detectLanguage } from './languages';

function stateFor(conventions: Conventions) {
  const language = detectLanguage([i18n.language]);
  return { conventions, format: createFormat(language, conventions, i18n.getFixedT(language)) };
}

const useFormatStore = create(() => stateFor({ region: null, uses24HourClock: true, firstWeekday: 0 }));

export const applyConventions = (conventions: Conventions): void => useFormatStore.setState(stateFor(conventions));

i18n.on('languageChanged', () => applyConventions(useFormatStore.getState().conventions));

/** Every format, in the reader's language. The object changes only when the language or the device's settings do. */
export const useFormat = (): Format => useFormatStore((state) => state.format);
