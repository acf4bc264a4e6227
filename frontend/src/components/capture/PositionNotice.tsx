import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '@/src/hooks/use-position';
import { SettingsButton } from './SettingsButton';
import { Notice } from '../ui';

/** Asks for the user's position, and says why distance is being left out until there is one. */
export function PositionNotice(): ReactNode {
  const { t } = useTranslation();
  const { status, fix } = usePosition({ ask: true });
  if (fix) return null;
  const isDenied = status === 'denied';
  return (
    <Notice
      icon="map-pin"
      tone={isDenied ? 'warning' : 'info'}
      message={t(isDenied ? 'findings.position.denied' : 'findings.position.searching')}
      testID="position-notice"
    >
      {isDenied && <SettingsButton />}
    </Notice>
  );
}
