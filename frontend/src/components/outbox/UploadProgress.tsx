import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { useFieldWork } from '@/src/hooks/outbox/use-field-work';
import { radii, themedStyles } from '@/src/theme';
import { AppText, Icon, ProgressRing, Row } from '../ui';
import { LocalThumbnails } from './LocalThumbnails';
import { UnsentBadge } from './UnsentBadge';

/** Each photo with its own state: sent, on its way, at fault, or still to go. */
export function UploadProgress({ upload }: { upload: PendingUpload }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, localPhotoPaths: names, uploadedKeys, failure } = upload;
  const sending = useStore(useFieldWork().outbox.store, (state) =>
    state.sending?.id === id ? state.sending : null,
  );
  const sent = names.filter((name) => name in uploadedKeys).length;

  function markOf(name: string): ReactNode {
    if (name in uploadedKeys)
      return (
        <View style={styles.sent} testID="photo-sent">
          <Icon name="check" tone="live" size={14} />
        </View>
      );
    if (name === failure?.photo)
      return (
        <View style={styles.veil}>
          <Icon name="alert-triangle" tone="danger" />
        </View>
      );
    if (name !== sending?.photo) return null;
    return (
      <View style={styles.veil} testID="photo-sending">
        <ProgressRing
          fraction={sending.fraction}
          label={t('outbox.status.sending')}
          tone="info"
          size={30}
        />
      </View>
    );
  }

  return (
    <>
      <LocalThumbnails names={names} markOf={markOf} />
      <Row spread wrap>
        <UnsentBadge id={id} />
        {names.length > 0 && (
          <AppText variant="caption" tone="muted" tabular>
            {t('outbox.photosSent', { sent, total: names.length })}
          </AppText>
        )}
      </Row>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  sent: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: theme.frost,
  },
  veil: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.frost,
  },
}));
