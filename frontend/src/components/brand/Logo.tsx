import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/src/theme';
import { LOGO } from '@/src/theme/logo-shapes';

/** `only` draws one of its two parts, for the launch animation to move them apart. */
export function Logo({ size, only }: { size: number; only?: 'frame' | 'road' }): ReactNode {
  const { gold, tones } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {only !== 'road' && (
        <Path
          d={LOGO.frame}
          fill="none"
          stroke={gold}
          strokeWidth={LOGO.frameWidth}
          strokeLinecap="round"
        />
      )}
      {only !== 'frame' && <Path d={LOGO.road} fill={tones.text} fillRule="evenodd" />}
    </Svg>
  );
}
