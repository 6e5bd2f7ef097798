import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { buildTheme, type Theme } from '@/constants/theme';
import { useRequired } from '@/context/required';
import { readAppearance, writeAppearance, type Appearance } from '@/storage/appearance';

interface AppearanceValue {
  theme: Theme;
  appearance: Appearance;
  choose: (appearance: Appearance) => Promise<void>;
}

const AppearanceContext = createContext<AppearanceValue | null>(null);

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance>();

  useEffect(() => {
    void readAppearance().then(setAppearance);
  }, []);

  const value = useMemo((): AppearanceValue | null => {
    if (!appearance) return null;
    const scheme = appearance.mode === 'system' ? systemScheme : appearance.mode;
    return {
      appearance,
      theme: buildTheme(scheme, appearance.accent),
      choose: (chosen) => {
        setAppearance(chosen);
        return writeAppearance(chosen);
      },
    };
  }, [appearance, systemScheme]);

  return value && <AppearanceContext value={value}>{children}</AppearanceContext>;
}

export function useAppearance(): AppearanceValue {
  return useRequired(AppearanceContext);
}

export function useTheme(): Theme {
  return useAppearance().theme;
}

/** Makes a component's style hook. The sheet is built once a theme, not once a component. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet =
      sheets.get(theme) ??
      StyleSheet.create<Styles>(describe(theme) as Styles & StyleSheet.NamedStyles<object>);
    sheets.set(theme, sheet);
    return sheet;
  };
}
