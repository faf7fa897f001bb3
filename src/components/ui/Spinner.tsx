import { ActivityIndicator } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { useColors } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { Icon } from './Icon';

/** Unspoken: the words beside it say what is going on. */
export function Spinner({ tone = 'accent' }: { tone?: Tone }) {
  const color = useColors()[tone];
  if (useReducedMotion()) return <Icon name="timer-sand" size={20} tone={tone} />;
  return <ActivityIndicator aria-hidden color={color} />;
}
