import { wordPlace, type Street } from '@road-inspect/domain';
import type { TFunction } from 'i18next';

/** Such as "Avenida Ipiranga, near Rua Santana", for a defect, an asset or an order's site. */
export function placeText(t: TFunction, place: Parameters<typeof wordPlace>[0]): string | null {
  return wordPlace(place, {
    near: t('terms.place.near'),
    unnamedRoad: t('terms.place.unnamedRoad'),
  });
}

/** What a title that may already name the street leaves to be said about the place. */
export function placeBeside(
  t: TFunction,
  title: string,
  place: Parameters<typeof wordPlace>[0],
): string | null {
  const { roadName, nearName } = place;
  if (!roadName || !title.includes(roadName)) return placeText(t, place);
  return nearName && !title.includes(nearName) ? t('streets.near', { name: nearName }) : null;
}

/** A street's name, with a cross street where it has namesakes or no name. */
export function streetText(
  t: TFunction,
  { name, nearName }: Pick<Street, 'name' | 'nearName'>,
): string {
  return placeText(t, { roadName: name, nearName }) ?? t('terms.place.unnamedRoad');
}
