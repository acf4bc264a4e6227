import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { farApartM, placeOfAsset } from '@/src/application/capture/place';
import type { DraftHandle } from '@/src/application/outbox/draft';
import type { DraftPlace } from '@/src/hooks/capture/use-draft-place';
import { useFormat } from '@/src/hooks/use-format';
import { Button, Notice, Row } from '../ui';
import type { LatLng } from '@road-inspect/domain';

interface QuestionProps {
  /** Names the doubt and its place. After a "yes", only another brings the question back. */
  about: string;
  message: string;
  change?: { label: string; onPress: () => void } | null;
}

function Question({ about, message, change }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const [confirmed, setConfirmed] = useState<string | null>(null);
  if (confirmed === about) return null;
  return (
    <Notice tone="warning" icon="map-pin" message={message} testID="place-question">
      <Row wrap>
        <Button
          compact
          kind="tinted"
          label={t('capture.question.yes')}
          onPress={() => setConfirmed(about)}
          testID="place-question-yes"
        />
        {change && (
          <Button compact kind="tinted" tone="warning" {...change} testID="place-question-change" />
        )}
      </Row>
    </Notice>
  );
}

/** Shown above Save whenever the pin may not be where the thing is. Saving is a "yes" too. */
export function PinQuestion({ draft, pin }: { draft: DraftHandle; pin: DraftPlace }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const photo = useStore(draft.store, ({ firstPhoto }) => firstPhoto);
  const { place, here, moveToMe, moveToPhoto } = pin;
  if (!place) return null;
  const spot = `${place.lat},${place.lng}`;
  if (moveToPhoto)
    return (
      <Question
        message={t('capture.question.photoElsewhere')}
        about={`photo ${spot}`}
        change={{ label: t('capture.question.usePhoto'), onPress: moveToPhoto }}
      />
    );
  const awayM = farApartM(place, here);
  if (awayM !== null) {
    const isAtPhoto = place.isFromPhoto || (photo !== null && place.fixedAt !== null);
    const distance = format.distance(awayM);
    return (
      <Question
        message={t(`capture.question.${isAtPhoto ? 'pinAtPhoto' : 'pinFar'}`, { distance })}
        about={`user ${spot}`}
        change={moveToMe && { label: t('capture.place.useMine'), onPress: moveToMe }}
      />
    );
  }
  const isGuess = photo?.source === 'library' && photo.takenAt === null && place.fixedAt !== null;
  return (
    isGuess && (
      <Question about={`guess ${photo.pickedAt}`} message={t('capture.question.photoUnplaced')} />
    )
  );
}

/** The same for an asset, when the photo or the user is far from it. */
export function AssetQuestion({
  draft,
  pin: { place, here },
  asset,
  onChange,
}: {
  draft: DraftHandle;
  pin: DraftPlace;
  asset: LatLng;
  onChange: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasPhoto = useStore(draft.store, ({ firstPhoto }) => firstPhoto !== null);
  const photoAwayM =
    hasPhoto && !place?.placedByHand ? farApartM(placeOfAsset(asset), place) : null;
  const awayM = photoAwayM ?? farApartM(placeOfAsset(asset), here);
  if (awayM === null) return null;
  return (
    <Question
      message={t(`capture.question.${photoAwayM ? 'photoFarFromAsset' : 'assetFar'}`, {
        distance: format.distance(awayM),
      })}
      about={`${photoAwayM ? 'photo' : 'user'} ${asset.lat},${asset.lng}`}
      change={{ label: t('capture.question.otherAsset'), onPress: onChange }}
    />
  );
}
