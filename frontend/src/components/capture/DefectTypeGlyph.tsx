import type { DefectType } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Line drawings on a 24-unit grid, to stand beside the Feather icons. */
const PATHS: Record<DefectType, string> = {
  pothole: 'M2 12.5l2.5-4.5 5.5-1.5 6 .5 4.5 2.5 1.5 4-4 3.5-6.5 1-6-1.5z M7 13l3-2 4.5.2 2.5 2',
  crack: 'M11 2l2.5 4.5-4 4 4.5 4-3 3.5 1.5 4 M13.5 6.5l4 1 2 3 M9.5 10.5l-4 2.5-.5 3',
  rutting:
    'M1.5 11h2.5c1 0 1 5 3.2 5s2.2-5 3.3-5h3c1.1 0 1.1 5 3.3 5s2.2-5 3.2-5h2.5 M7.2 5v6 M16.8 5v6',
  sign_damage: 'M14.5 2a5.5 5.5 0 1 0 .01 0 M12 6.5l5 2 M12.5 12.7l-2 4.3v4.5 M6.5 21.5h8',
  marking_wear: 'M7 3L3.5 21 M17 3l3.5 18 M12 3v5 M12 11.5v2 M12 17v.5 M12 20.8v.2',
  other: 'M12 2.5a9.5 9.5 0 1 0 .01 0 M7.8 12h.2 M11.9 12h.2 M16 12h.2',
};

export function DefectTypeGlyph({
  type,
  colour,
  size = 28,
}: {
  type: DefectType;
  colour: string;
  size?: number;
}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[type]}
        fill="none"
        stroke={colour}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
