import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';

/** The sun rising over a battery, for the header's colour. */
export function Logo({ size }: { size: number }) {
  const { sun, onHeader } = useColors();
  return (
    <Svg aria-hidden width={size} height={size * 0.8} viewBox="0 0 100 80">
      <Path d="M22 49a28 28 0 0 1 56 0z" fill={sun} />
      <Path
        d="M50 3v9M17 15l6 6M83 15l-6 6M3 47h9M88 47h9"
        stroke={sun}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect
        x={22}
        y={55}
        width={51}
        height={21}
        rx={6}
        fill="none"
        stroke={onHeader}
        strokeWidth={4}
      />
      <Rect x={28} y={61} width={31} height={9} rx={2} fill={onHeader} />
      <Rect x={77} y={61} width={4} height={9} rx={2} fill={onHeader} />
    </Svg>
  );
}
