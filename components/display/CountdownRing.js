import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/theme';

const VIEW_SIZE = 48;
const CENTRE = VIEW_SIZE / 2;
const STROKE_WIDTH = 5;
const RING_RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTRE, cy: CENTRE, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** `fraction` is the remaining part of the ring, from 0 to 1. */
export function CountdownRing({ fraction, size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      <Circle {...RING} stroke={colors.border} />
      <Circle
        {...RING}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
      />
    </Svg>
  );
}
