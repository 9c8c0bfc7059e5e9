import { darkPalette, lightPalette } from '@paraph/domain/look/palette';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { colorScheme, vars } from 'nativewind';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import {
  type AppTheme,
  THEME_CHOICES,
  type ThemeChoice,
  ThemeContext,
} from './theme';

// A store of its own: the choice belongs to the phone and outlives a sign-out.
const storage = createAsyncStorage('appearance');
const CHOICE_KEY = 'theme.v1';

const LIGHT_VARIABLES = vars(lightPalette);
const DARK_VARIABLES = vars(darkPalette);

async function readChoice(): Promise<ThemeChoice> {
  const stored = await storage.getItem(CHOICE_KEY).catch(() => null);
  return THEME_CHOICES.find(choice => choice === stored) ?? 'system';
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [choice, setChoice] = useState<ThemeChoice | null>(null);
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';

  useEffect(() => {
    void readChoice().then(setChoice);
  }, []);

  useEffect(() => {
    // The keyboard and the system's pickers follow this.
    colorScheme.set(choice ?? 'system');
  }, [choice]);

  const theme = useMemo<AppTheme | null>(
    () =>
      choice && {
        choice,
        isDark,
        colours: isDark ? darkPalette : lightPalette,
        choose: next => {
          setChoice(next);
          void storage.setItem(CHOICE_KEY, next);
        },
      },
    [choice, isDark],
  );

  if (!theme) {
    return null;
  }
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View
        className='flex-1'
        style={isDark ? DARK_VARIABLES : LIGHT_VARIABLES}>
        <View className='flex-1 bg-canvas'>{children}</View>
      </View>
    </ThemeContext.Provider>
  );
}
