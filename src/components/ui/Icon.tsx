import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Tone } from '../../constants/Colors';
import { useColors } from '../../context/ThemeContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons are never spoken: the text or label beside them is. */
export function Glyph(props: { name: IconName; size: number; color?: string }) {
  return <MaterialCommunityIcons aria-hidden {...props} />;
}

export function Icon({
  name,
  size = 22,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return <Glyph name={name} size={size} color={useColors()[tone]} />;
}
