import { useTheme } from 'react-native-paper';

/** Paper's provider follows the system's setting, and scales its animations to nothing. */
export const useReducedMotion = () => useTheme().animation.scale === 0;
