import { wordPlace, type Street } from '@road-inspect/domain';
import type { TFunction } from 'i18next';

/** Such as "Avenida Ipiranga, near Rua Santana", for a defect, an asset or an order's site. */
export function placeText(t: TFunction, place: Parameters<typeof wordPlace>[0]): string | null {
  return wordPlace(place, {
    near: t('terms.place.near'),
    unnamedRoad: t('terms.place.unnamedRoad'),
  });
}

/** A street's name, with a cross street where it has namesakes or no name. */
export function streetText(
  t: TFunction,
  { name, nearName }: Pick<Street, 'name' | 'nearName'>,
): string {
  return placeText(t, { roadName: name, nearName }) ?? t('terms.place.unnamedRoad');
}
