import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import type { DraftHandle } from '@/src/application/outbox/draft';
import { askToConfirm } from '@/src/context/overlays';
import { useFormat } from '@/src/hooks/use-format';
import { useLocalPhotos } from '@/src/hooks/photos/use-local-photos';
import { radii, space, themedStyles, useTheme } from '@/src/theme';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Button, Field, Icon, Row, Thumbnail, Touchable } from '../ui';
import { PhotoErrorNotice } from './PhotoErrorNotice';

const TILE_HEIGHT = 92;

/** A draft's photos, with the ways to add and remove them. */
export function PhotoField({
  draft,
  error,
}: {
  draft: DraftHandle;
  error?: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const styles = useStyles();
  const { tones } = useTheme();
  const { photos: names, waitingPhotos, photoError } = useStore(draft.store);
  const photos = useLocalPhotos(names);
  const [viewed, setViewed] = useState<string | null>(null);
  const viewedIndex = photos.findIndex(({ key }) => key === viewed);
  const { maxPhotos } = draft.form;
  const count = names.length + waitingPhotos.length;
  const label =
    count === 0
      ? t('capture.photos.label')
      : t('capture.photos.labelWithCount', { taken: number(count), most: number(maxPhotos) });

  // A photo from the camera is nowhere else, and a glove slips easily.
  async function remove(name: string): Promise<void> {
    const question = {
      title: t('capture.photos.removeQuestion'),
      confirmLabel: t('capture.photos.removeYes'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await draft.removePhoto(name);
  }

  return (
    <Field label={label} error={error}>
      {count > 0 && (
        <Row wrap>
          {names.map((name, index) => (
            <View key={name} style={styles.tile} testID="photo-tile">
              <Touchable
                aria-label={t('capture.photos.view', { position: index + 1 })}
                onPress={() => setViewed(name)}
              >
                <Thumbnail photo={photos.find(({ key }) => key === name)} style={styles.picture} />
              </Touchable>
              <Touchable
                aria-label={t('capture.photos.remove', { position: index + 1 })}
                onPress={() => void remove(name)}
                style={styles.remove}
                testID={`photo-remove-${index}`}
              >
                <View style={styles.removeDisc}>
                  <Icon name="x" tone="text" size={16} />
                </View>
              </Touchable>
            </View>
          ))}
          {waitingPhotos.map(({ name }) => (
            <View key={name} style={[styles.tile, styles.preparing]} testID="photo-preparing">
              <ActivityIndicator aria-label={t('capture.photos.preparing')} color={tones.muted} />
            </View>
          ))}
        </Row>
      )}
      {count < maxPhotos && (
        <Row wrap>
          <Button
            kind="tinted"
            tone="text"
            icon="camera"
            label={t('capture.photos.camera')}
            onPress={() => void draft.addPhotos('camera')}
            style={styles.camera}
            testID="photo-camera"
          />
          <Button
            kind="tinted"
            icon="image"
            label={t('capture.photos.library')}
            onPress={() => void draft.addPhotos('library')}
            style={styles.library}
            testID="photo-library"
          />
        </Row>
      )}
      <PhotoErrorNotice trouble={photoError} onRetry={() => void draft.retryPhotos()} />
      {viewedIndex >= 0 && (
        <PhotoViewer photos={photos} firstIndex={viewedIndex} onClose={() => setViewed(null)} />
      )}
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: { width: '31.5%', height: TILE_HEIGHT },
  picture: { width: '100%', height: TILE_HEIGHT },
  preparing: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm + 2,
    backgroundColor: theme.raised,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 48,
    height: 48,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeDisc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: theme.frost,
  },
  camera: { flexGrow: 3 },
  library: { flexGrow: 1 },
}));
