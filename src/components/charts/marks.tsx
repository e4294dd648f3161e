import { Path } from 'react-native-svg';

import { useColors } from '../../theme/useColors';

type Position = readonly [x: number, y: number];

export function LineMark({ path, testID }: { path: string | null; testID?: string }) {
  return (
    <Path
      testID={testID}
      d={path ?? ''}
      fill="none"
      stroke={useColors().primary}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A target or a goal. */
export function ReferenceLineMark({ path }: { path: string | null }) {
  const { text } = useColors();
  return <Path d={path ?? ''} fill="none" stroke={text} strokeWidth={1.5} strokeDasharray="4 4" />;
}

interface DotsMarkProps {
  positions: readonly Position[];
  radius: number;
  color: string;
  opacity?: number;
  testID?: string;
}

/** One path for all dots, so a year of them is one native view. */
export function DotsMark({ positions, radius, color, opacity, testID }: DotsMarkProps) {
  const drawArc = (offsetX: number) => `a${radius},${radius} 0 1,0 ${offsetX},0`;
  const circle = `m${-radius},0${drawArc(2 * radius)}${drawArc(-2 * radius)}`;
  const path = positions.map(([x, y]) => `M${x.toFixed(1)},${y.toFixed(1)}${circle}`).join('');
  return <Path testID={testID} d={path} fill={color} fillOpacity={opacity} />;
}
