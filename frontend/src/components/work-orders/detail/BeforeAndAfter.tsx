import { toTimestamp, type Milestone, type Photo, type WorkOrder } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { beforeAndAfter } from '@/src/application/work-orders/before-and-after';
import { useLocalPhotos } from '@/src/hooks/photos/use-local-photos';
import { radii } from '@/src/theme';
import { PhotoViewer } from '../../photos/PhotoViewer';
import { Capitals, Column, Row, Thumbnail, Touchable } from '../../ui';

interface BeforeAndAfterProps {
  order: WorkOrder;
  milestones: readonly Milestone[];
  unsent: readonly PendingUpload<'milestone'>[];
}

/** The first photo of the defect beside the first of its repair. A tap opens them all. */
export function BeforeAndAfter({ order, milestones, unsent }: BeforeAndAfterProps): ReactNode {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const localPhotos = useLocalPhotos(unsent.flatMap(({ localPhotoPaths }) => localPhotoPaths));
  const unsentSteps = unsent.map(({ payload, localPhotoPaths, savedAt }) => {
    const { basedOnStatus = 'open', status = basedOnStatus } = payload;
    return {
      previousStatus: basedOnStatus,
      status,
      photos: localPhotos.filter(({ key }) => localPhotoPaths.includes(key)),
      createdAt: payload.capturedAt ?? toTimestamp(savedAt),
    };
  });
  const { before, after } = beforeAndAfter(order, [...milestones, ...unsentSteps]);
  if (before.length + after.length === 0) return null;

  const side = (name: 'before' | 'after', photo: Photo | undefined, index: number): ReactNode => (
    <Column fill>
      <Capitals tone={name === 'after' ? 'live' : 'muted'}>{t(`orders.${name}`)}</Capitals>
      <Touchable
        aria-label={t(`orders.${name}`)}
        disabled={!photo}
        onPress={() => setViewedIndex(index)}
        testID={`order-${name}${photo ? '' : '-missing'}`}
      >
        <Thumbnail photo={photo} style={styles.photo} />
      </Touchable>
    </Column>
  );
  return (
    <Row gap={10}>
      {side('before', before[0], 0)}
      {side('after', after[0], before.length)}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={[...before, ...after]}
          firstIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 'auto', aspectRatio: 1, borderRadius: radii.md },
});
