import {useEffect, useMemo, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME} from '../constants/theme';
import type {AppTheme} from '../constants/theme';
import {THEME_KEY} from '../db/keys';
import {readCachedValue, writeValue} from '../db/values';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './services';

type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeSelection {
  theme: AppTheme;
  preference: ThemePreference;
  /** Applies at once, and rejects if the choice could not be stored. */
  savePreference(preference: ThemePreference): Promise<void>;
}

const [Provider, useThemePreference] =
  createRequiredContext<ThemeSelection>('ThemePreference');

export {useThemePreference};

export function ThemePreferenceProvider({children}: PropsWithChildren) {
  const {storage} = useServices();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    readCachedValue<ThemePreference>(storage, THEME_KEY).then(stored =>
      setPreference(stored ?? 'system'),
    );
  }, [storage]);

  const selection = useMemo(() => {
    const scheme = preference === 'system' ? systemScheme : preference;
    return (
      preference && {
        theme: scheme === 'dark' ? DARK_THEME : LIGHT_THEME,
        preference,
        savePreference(nextPreference: ThemePreference) {
          setPreference(nextPreference);
          return writeValue(storage, THEME_KEY, nextPreference);
        },
      }
    );
  }, [preference, storage, systemScheme]);

  return selection && <Provider value={selection}>{children}</Provider>;
}
