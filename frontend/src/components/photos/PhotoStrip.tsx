import type { Photo } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Thumbnail, Touchable } from '../ui';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photos: readonly Photo[];
  size?: number;
  /** Each thumbnail gets `<testID>-<index>`. */
  testID?: string;
}

/** Thumbnails that wrap, each of which opens full screen. Nothing when there are none. */
export function PhotoStrip({
  photos,
  size = 64,
  testID = 'photo-strip',
}: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={`${index}/${photo.key}`}
          aria-label={t('defects.photo.open', { position: index + 1, count: photos.length })}
          onPress={() => setOpened(index)}
          testID={`${testID}-${index}`}
        >
          <Thumbnail photo={photo} size={size} />
        </Touchable>
      ))}
      {opened !== null && (
        <PhotoViewer photos={photos} firstIndex={opened} onClose={() => setOpened(null)} />
      )}
    </Row>
  );
}
