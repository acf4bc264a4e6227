import type { Photo } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useFormat } from '@/src/hooks/use-format';
import type { Tone } from '@/src/theme';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { AppText, Column, TimelineStep, type IconName } from '../../ui';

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
  const format = useFormat();
  return (
    <TimelineStep icon={icon} tone={tone} isLast={isLast} testID="timeline-entry">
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
    </TimelineStep>
  );
}
