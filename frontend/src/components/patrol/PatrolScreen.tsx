import { SECOND_MS } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { isPreciseEnough } from '@/src/application/patrol/patrol-track';
import { showUnexpectedError } from '@/src/context/overlays';
import { usePatrolRecorder } from '@/src/hooks/patrol/use-patrol';
import { useNow } from '@/src/hooks/use-now';
import { usePosition } from '@/src/hooks/use-position';
import { radii, space, themedStyles } from '@/src/theme';
import { SettingsButton } from '../capture/SettingsButton';
import { CoverageScale } from '../coverage/coverage-view';
import { AppText, Button, Column, IconButton, Notice, Row } from '../ui';
import { NextDefectCard } from './NextDefectCard';
import { PatrolMap } from './PatrolMap';
import { PatrolFigures, PatrolSummary } from './PatrolSummary';

const LOST_AFTER_MS = 20 * SECOND_MS;

/** Says so whenever the patrol is not being recorded. */
function RecordingTrouble({ isUnsaved }: { isUnsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status, fix } = usePosition();
  useNow(5 * SECOND_MS);
  if (status === 'denied')
    return (
      <Notice tone="danger" icon="slash" message={t('patrol.locationOff')} testID="patrol-denied">
        <SettingsButton />
      </Notice>
    );
  if (isUnsaved)
    return <Notice tone="danger" icon="alert-triangle" message={t('patrol.unsaved')} />;
  if (fix && Date.now() - fix.takenAt < LOST_AFTER_MS && isPreciseEnough(fix)) return null;
  return (
    <Notice tone="warning" icon="crosshair" message={t('patrol.noFix')} testID="patrol-no-fix" />
  );
}

export function PatrolScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const recorder = usePatrolRecorder();
  const { patrol, isUnsaved } = useStore(recorder.store);
  if (patrol?.endedAt) return <PatrolSummary patrol={patrol} endedAt={patrol.endedAt} />;

  return (
    <View style={styles.screen} testID="patrol">
      <PatrolMap fixes={patrol?.fixes}>
        <IconButton
          kind={patrol ? 'main' : 'floating'}
          icon="plus"
          label={t('map.report')}
          onPress={() => router.push('/defects/new')}
          testID="patrol-report"
        />
      </PatrolMap>
      <Row spread pointerEvents="box-none" style={[styles.top, { top: insets.top + 12 }]}>
        <IconButton
          kind="floating"
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => router.back()}
          testID="patrol-back"
        />
        {patrol && (
          <View style={styles.end}>
            <Button
              kind="tinted"
              tone="danger"
              compact
              icon="square"
              label={t('patrol.end')}
              onPress={() => void recorder.end().catch(showUnexpectedError)}
              testID="patrol-end"
            />
          </View>
        )}
      </Row>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}
      >
        {patrol ? (
          <>
            <RecordingTrouble isUnsaved={isUnsaved} />
            <NextDefectCard patrol={patrol} />
            <PatrolFigures patrol={patrol} now={now} />
          </>
        ) : (
          <>
            <CoverageScale />
            <Column gap={space.xs}>
              <AppText variant="heading" role="heading">
                {t('patrol.title')}
              </AppText>
              <AppText variant="small" tone="muted">
                {t('patrol.intro')}
              </AppText>
            </Column>
            <Button
              icon="play"
              label={t('patrol.start')}
              onPress={() => void recorder.start().catch(showUnexpectedError)}
              testID="patrol-start"
            />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.ground },
  top: { position: 'absolute', left: space.md, right: space.md },
  end: {
    flexShrink: 1,
    borderRadius: radii.pill,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
  panel: {
    flexGrow: 0,
    maxHeight: '60%',
    borderTopWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
  },
  content: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
  },
}));
