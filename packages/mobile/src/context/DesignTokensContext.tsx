// Provides the colours of the theme that the user or the system chose.
import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { COLORS, type Colors, type ColorScheme } from '../theme/colors';
import { useServices } from './ServicesContext';

interface DesignTokens {
  colorScheme: ColorScheme;
  colors: Colors;
}

const ColorSchemeContext = createContext<ColorScheme>('light');

export function DesignTokensProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { settingsStore } = useServices();
  const preference = useStore(settingsStore, state => state.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext
      value={preference === 'system' ? systemScheme : preference}
    >
      {children}
    </ColorSchemeContext>
  );
}

export function useDesignTokens(): DesignTokens {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
