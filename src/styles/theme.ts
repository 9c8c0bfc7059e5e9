import { lightPalette, type Palette } from '@paraph/domain/look/palette';
import { createContext, useContext } from 'react';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface AppTheme {
  choice: ThemeChoice;
  choose: (choice: ThemeChoice) => void;
  isDark: boolean;
  colours: Palette;
}

export const ThemeContext = createContext<AppTheme>({
  choice: 'system',
  choose: () => undefined,
  isDark: false,
  colours: lightPalette,
});

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

/** Raw colours, for props that take no class name. */
export function useColours(): Palette {
  return useAppTheme().colours;
}
