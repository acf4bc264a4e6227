import type { Defect } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { directionText, roadText } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useRoughPosition } from '@/src/hooks/use-position';
import { useOnline, useSession } from '@/src/hooks/use-session';
import { radii, space, useTheme } from '@/src/theme';
import { BoxedPhoto } from '../photos/BoxedPhoto';
import { PhotoLabel } from '../photos/PhotoLabel';
import { PhotoViewer } from '../photos/PhotoViewer';
import { AppText, Column, Icon, Row, SeverityBadge, Touchable } from '../ui';

/** The next photos are mounted out of sight, so they are fetched and decoded before their turn. */
const PRELOADED = 4;
const DISTANCE_STEP_M = 10;

/** The finding under review: its photo, as large as the screen allows, and what the AI made of it. */
export function ReviewStage({
  defect,
  upcoming,
}: {
  defect: Defect;
  upcoming: readonly Defect[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { edge, surface } = useTheme();
  const { now } = useSession();
  const origin = useRoughPosition(DISTANCE_STEP_M);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const { id, photos, confidence } = defect;
  // The latest photo shows how bad it is now. A saved area holds only the first.
  const online = useOnline();
  const shownAt = online ? -1 : 0;
  const whereAndWhen = [
    origin && directionText(t, format, origin, defect),
    format.ago(defect.lastSeenAt, now()),
  ];

  return (
    <>
      <Touchable
        still
        aria-label={t('defects.photo.open', { position: 1, count: photos.length })}
        disabled={photos.length === 0}
        onPress={() => setViewedId(id)}
        style={[styles.frame, { borderColor: edge, backgroundColor: surface }]}
        testID="review-open-photo"
      >
        <Icon name="camera-off" tone="muted" size={28} />
        {upcoming
          .slice(0, 1 + PRELOADED)
          .map((finding) => ({ ownId: finding.id, photo: finding.photos.at(shownAt) }))
          .map(({ ownId, photo }) => (
            <View key={ownId} style={[StyleSheet.absoluteFill, ownId !== id && styles.hidden]}>
              {photo && (
                <BoxedPhoto
                  key={photo.key}
                  photo={photo}
                  fit="fill"
                  testID={ownId === id ? 'review-photo' : 'review-next-photo'}
                />
              )}
            </View>
          ))}
        <Row wrap style={styles.labels}>
          {confidence !== null && (
            <PhotoLabel
              icon="cpu"
              label={t('defects.confident', { percent: format.percent(confidence) })}
            />
          )}
          {photos.length > 1 && (
            <PhotoLabel icon="image" label={t('common.photos', { count: photos.length })} />
          )}
          {defect.failedRepairOf !== null && (
            <PhotoLabel icon="repeat" label={t('defects.failedRepair.title')} />
          )}
        </Row>
      </Touchable>
      <Touchable
        onPress={() => router.push(`/defects/${id}`)}
        accessibilityHint={t('review.openDetail')}
        testID={`review-finding-${id}`}
      >
        <Row gap={14}>
          <SeverityBadge severity={defect.severity} size={44} />
          <Column fill gap={0}>
            <AppText variant="subheading" aria-live="polite" maxFontSizeMultiplier={1.5}>
              {t(`terms.defectType.${defect.type}`)}
            </AppText>
            <AppText variant="small" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {roadText(t, defect)}
            </AppText>
            <AppText variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {whereAndWhen.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Touchable>
      {viewedId === id && (
        <PhotoViewer
          photos={photos}
          firstIndex={online ? photos.length - 1 : 0}
          onClose={() => setViewedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    // On a small phone this leaves room for a twin's card below.
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
  hidden: { opacity: 0 },
  labels: {
    position: 'absolute',
    top: 12,
    left: 12,
    right: 12,
    gap: space.xs + 2,
    pointerEvents: 'none',
  },
});
