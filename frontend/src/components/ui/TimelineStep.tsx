import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type Tone } from '@/src/theme';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';

interface TimelineStepProps {
  icon: IconName;
  tone: Tone;
  /** The step at the bottom has no thread below it. */
  isLast?: boolean | undefined;
  gap?: number;
  children: ReactNode;
  testID?: string;
}

/** One event of a history, threaded to the one below. */
export function TimelineStep({
  icon,
  tone,
  isLast,
  gap = space.sm,
  children,
  testID,
}: TimelineStepProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.step} testID={testID}>
      <View style={styles.rail}>
        <IconDisc name={icon} tone={tone} size={32} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <Column fill gap={gap} style={!isLast && styles.gapBelow}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 1, marginVertical: space.xs, backgroundColor: theme.strongEdge },
  gapBelow: { paddingBottom: space.md + space.xs },
}));
