import {
  defectNumberText,
  type Defect,
  type Language,
  type LatLng,
  type Organization,
  type Terms,
} from '@road-inspect/domain';
import type { Services } from '../../services';
import type WORDS from './words.json';

/** What each section of a defect's record is made from. */
export interface RecordScope {
  services: Services;
  organization: Organization;
  defect: Defect;
  language: Language;
  words: (typeof WORDS)['en'];
  terms: Terms;
  /** Date and time, in the organization's zone. */
  formatTime(time: string | number): string;
}

export function severityText({ terms }: RecordScope, severity: number): string {
  const names: Record<number, string> = terms.severity;
  return `${severity} · ${names[severity]}`;
}

export function statusText({ terms }: RecordScope, { status, withdrawn }: Defect): string {
  if (!withdrawn) return terms.defectStatus[status];
  const { reason, duplicateOfNumber } = withdrawn;
  return `${terms.defectAction.withdrawn}: ${terms.withdrawReason[reason]} ${defectNumberText(duplicateOfNumber) ?? ''}`.trim();
}

export function positionText({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
