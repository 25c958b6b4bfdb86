import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { radius, spacing, typography } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  spacing: typeof spacing;
  radius: typeof radius;
  typography: typeof typography;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  spacing,
  radius,
  typography,
};

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
