import type { Photo } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { space, themedStyles, type Tone } from '@/src/theme';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { AppText, Column, IconDisc, type IconName } from '../../ui';

export interface EntryHeadline {
  title: string;
  icon: IconName;
  tone: Tone;
}

interface TimelineEntryProps extends EntryHeadline {
  authorName: string;
  at: string | number;
  note?: string | undefined;
  photos?: Photo[];
  /** The entry at the bottom has no line below it. */
  isLast?: boolean;
  children?: ReactNode;
}

export function TimelineEntry({
  title,
  icon,
  tone,
  authorName,
  at,
  note,
  photos = [],
  isLast,
  children,
}: TimelineEntryProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View role="listitem" style={styles.entry} testID="timeline-entry">
      <View style={styles.rail}>
        <IconDisc name={icon} tone={tone} size={32} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fill style={!isLast && styles.body}>
        <Column gap={0}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {`${authorName} · ${format.dateTime(at)}`}
          </AppText>
        </Column>
        {children}
        {note ? (
          <AppText selectable tone="secondary">
            {note}
          </AppText>
        ) : null}
        {photos.length > 0 && <PhotoStrip photos={photos} testID="timeline-photos" />}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: space.xs,
    borderRadius: 1,
    backgroundColor: theme.edge,
  },
  body: { paddingBottom: space.lg },
}));
