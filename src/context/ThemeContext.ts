import { createContext, use } from 'react';
import { Colors } from '../constants/Colors';
import type { Scheme } from '../constants/Themes';

export const ThemeContext = createContext<Scheme>('light');

export const useScheme = () => use(ThemeContext);
export const useColors = () => Colors[useScheme()];
