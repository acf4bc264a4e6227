import { KNOWN_ASSET_TYPES, LIMITS } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { ChoiceTiles } from '../capture/ChoiceTiles';
import { AssetIcon } from '../map/MapIcon';
import { AppText, Card, Field, LinkRow, TextField } from '../ui';

const OTHER = 'other';

interface AssetTypeFieldProps {
  value: string | null;
  onChange: (type: string | null) => void;
  error: string | undefined;
}

/** Tiles until one is chosen, and then a row. "Other" takes the organization's own word. */
export function AssetTypeField({ value, onChange, error }: AssetTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const typeName = useAssetTypeName();
  const [isTyping, setTyping] = useState(value === '');
  const label = t('capture.defect.type');
  const other = t('terms.defectType.other');

  function choose(type: string | null): void {
    setTyping(type === OTHER);
    onChange(type === OTHER ? '' : type);
  }

  if (value === null)
    return (
      <ChoiceTiles<string>
        label={label}
        error={error}
        tiles={[...KNOWN_ASSET_TYPES, OTHER].map((type) => ({
          value: type,
          label: type === OTHER ? other : typeName(type),
          picture: () => <AssetIcon type={type} size={28} />,
        }))}
        value={null}
        onChange={choose}
        testID="asset-type"
      />
    );
  return (
    <>
      <Field label={label}>
        <Card padding="none">
          <LinkRow
            leading={<AssetIcon type={value} size={40} />}
            title={isTyping ? other : typeName(value)}
            trailing={
              <AppText variant="label" tone="action">
                {t('capture.inspection.change')}
              </AppText>
            }
            onPress={() => choose(null)}
            testID="asset-type-change"
          />
        </Card>
      </Field>
      {isTyping && (
        <TextField
          autoFocus
          label={t('assets.form.otherType')}
          value={value}
          onChangeText={onChange}
          error={error}
          maxLength={LIMITS.titleLength}
          testID="asset-type-text"
        />
      )}
    </>
  );
}
