import type { InspectionResult } from '@road-inspect/domain';
import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChosenAsset, DefectDraft } from '@/src/application/capture/capture-forms';
import { logged } from '@/src/application/log';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { space } from '@/src/theme';
import { UnsentNotice } from '../outbox/UnsentNotice';
import { AppText, Button, Card, Column, Fact, goBack, IconDisc, Notice, Page, Row } from '../ui';
import { ResultTag } from './ResultTag';

interface InspectionSavedProps {
  id: string;
  asset: ChosenAsset | null;
  result: InspectionResult;
  photoCount: number;
  isSent: boolean;
  /** A prefilled defect, which becomes a draft only if the user takes it up. */
  offer: DefectDraft | null;
}

export function InspectionSaved({
  id,
  asset,
  result,
  photoCount,
  isSent,
  offer,
}: InspectionSavedProps): ReactNode {
  const { t } = useTranslation();
  const typeName = useAssetTypeName();
  useEffect(
    () => () =>
      void (
        offer &&
        !offer.store.getState().isTouched &&
        offer.discard().catch(logged('discard an unused draft'))
      ),
    [offer],
  );

  function reportDefect(draft: DefectDraft): void {
    draft.edit({});
    router.replace(draft.form.href as Href);
  }

  return (
    <Page
      testID="inspection-saved"
      footer={
        <>
          {offer && (
            <Button
              icon="alert-triangle"
              label={t('capture.inspection.reportDefect')}
              onPress={() => reportDefect(offer)}
              testID="inspection-report-defect"
            />
          )}
          <Row wrap>
            <Button
              kind="tinted"
              label={t('capture.inspection.another')}
              onPress={() => router.replace('/inspections/new')}
              style={styles.half}
              testID="inspection-another"
            />
            <Button
              kind={offer ? 'tinted' : 'main'}
              label={t('common.done')}
              onPress={goBack}
              style={styles.half}
              testID="inspection-done"
            />
          </Row>
        </>
      }
    >
      <Column gap={space.md} style={styles.top}>
        <IconDisc name="check" tone="live" size={56} />
        <AppText
          variant="title"
          role="heading"
          aria-live="polite"
          centred
          maxFontSizeMultiplier={1.5}
        >
          {t('capture.inspection.saved')}
        </AppText>
      </Column>
      <Card>
        <Fact
          label={t('capture.inspection.subject')}
          value={asset ? asset.name || typeName(asset.type) : t('capture.inspection.free')}
        />
        <Fact label={t('capture.inspection.result')} value={<ResultTag result={result} />} />
        <Fact label={t('capture.photos.label')} value={String(photoCount)} />
      </Card>
      {isSent ? (
        <Notice
          tone="live"
          icon="check-circle"
          message={t('capture.inspection.sent')}
          testID="inspection-sent"
        />
      ) : (
        <UnsentNotice id={id} />
      )}
      {offer && (
        <Column gap={space.xs}>
          <AppText variant="strong">{t('capture.inspection.defectOffer')}</AppText>
          <AppText variant="small" tone="muted">
            {t('capture.inspection.defectOfferHint')}
          </AppText>
        </Column>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center' },
  half: { flexGrow: 1 },
});
