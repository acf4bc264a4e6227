import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { farApartM, placeOfAsset } from '@/src/application/capture/place';
import type { DraftHandle } from '@/src/application/outbox/draft';
import type { DraftPlace } from '@/src/hooks/capture/use-draft-place';
import { useFormat } from '@/src/hooks/use-format';
import { Button, Notice } from '../ui';
import type { LatLng } from '@road-inspect/domain';

function Question({
  message,
  answer,
  onAnswer,
}: {
  message: string;
  answer?: string;
  onAnswer?: (() => void) | null;
}): ReactNode {
  return (
    <Notice tone="warning" icon="map-pin" message={message} testID="place-question">
      {answer && onAnswer && (
        <Button
          compact
          kind="tinted"
          tone="warning"
          label={answer}
          onPress={onAnswer}
          testID="place-question-change"
        />
      )}
    </Notice>
  );
}

/** Shown above Save whenever the pin may not be where the thing is. Saving answers "yes". */
export function PinQuestion({ draft, pin }: { draft: DraftHandle; pin: DraftPlace }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const photo = useStore(draft.store, ({ firstPhoto }) => firstPhoto);
  const { place, here, moveToMe, moveToPhoto } = pin;
  if (!place) return null;
  if (moveToPhoto)
    return (
      <Question
        message={t('capture.question.photoElsewhere')}
        answer={t('capture.question.usePhoto')}
        onAnswer={moveToPhoto}
      />
    );
  const awayM = farApartM(place, here);
  if (awayM !== null) {
    const isAtPhoto = place.isFromPhoto || (photo !== null && place.fixedAt !== null);
    const distance = format.distance(awayM);
    return (
      <Question
        message={t(`capture.question.${isAtPhoto ? 'pinAtPhoto' : 'pinFar'}`, { distance })}
        answer={t('capture.place.useMine')}
        onAnswer={moveToMe}
      />
    );
  }
  const isGuess = photo?.source === 'library' && photo.takenAt === null && place.fixedAt !== null;
  return isGuess && <Question message={t('capture.question.photoUnplaced')} />;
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
      answer={t('capture.question.otherAsset')}
      onAnswer={onChange}
    />
  );
}
