import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors, type Scheme } from '@/constants/colors';
import { usePreferences } from '@/state/preferences';

const SchemeContext = createContext<Scheme>('light');

/** Follows the person's choice, unless `scheme` fixes it, as for a picture that is shared. */
export function ThemeProvider({ scheme, children }: PropsWithChildren<{ scheme?: Scheme }>) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = usePreferences((preferences) => preferences.theme);
  const preferred = chosen === 'light' || chosen === 'dark' ? chosen : system;
  return <SchemeContext value={scheme ?? preferred}>{children}</SchemeContext>;
}

export const useScheme = () => use(SchemeContext);
export const useColors = () => palettes[useScheme()];

/** A hook that gives this style sheet in the current theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
