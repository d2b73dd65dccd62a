import { colorScheme, vars } from 'nativewind';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import { usePreferences } from '@/stores/preferences';
import { tintBrowserBars } from './browser-bars';
import { PALETTES, TRAVEL_PALETTES, variableOf, type Palette, type Scheme } from './tokens';

const PaletteContext = createContext(PALETTES.light);

/** The colours in force, for what takes no class name: SVG, icons and native controls. */
export const useColors = (): Palette => useContext(PaletteContext);

export function useScheme(): Scheme {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

export function PaletteScope({ palette, ...view }: ViewProps & { palette: Palette }) {
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(palette).map(([role, color]) => [variableOf(role), color]))),
    [palette],
  );
  return (
    <PaletteContext value={palette}>
      <View className="flex-1" {...view} style={variables} />
    </PaletteContext>
  );
}

export function AppTheme({ children }: { children: ReactNode }) {
  const choice = usePreferences((preferences) => preferences.theme);
  // Passes the override on to the keyboard and system prompts.
  useEffect(() => colorScheme.set(choice), [choice]);
  const palette = PALETTES[useScheme()];
  useEffect(() => tintBrowserBars(palette.page), [palette]);
  return <PaletteScope palette={palette}>{children}</PaletteScope>;
}

/** Swaps the accent for Travel Mode's, in everything inside. */
export function TravelTheme({ children }: { children: ReactNode }) {
  return <PaletteScope palette={TRAVEL_PALETTES[useScheme()]}>{children}</PaletteScope>;
}
