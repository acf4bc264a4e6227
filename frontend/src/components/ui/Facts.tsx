import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/src/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface FactProps {
  label: string;
  /** Text, or something like a `Tag`. */
  value: ReactNode;
  tone?: Tone;
  testID?: string;
}

/** A label and its value on one line, or two when they do not fit. Several go in a `Card`. */
export function Fact({ label, value, tone, testID }: FactProps): ReactNode {
  return (
    <Row spread wrap style={styles.fact} testID={testID}>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText variant="label" tone={tone ?? 'text'}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

export interface Figure {
  label: string;
  value: string;
  /** Set small after the value. */
  unit?: string;
  tone?: Tone;
  onPress?: (() => void) | undefined;
  testID?: string;
}

/** Two to four large figures side by side. */
export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <Row wrap gap={space.md} style={styles.strip}>
      {figures.map(({ label, value, unit, tone, onPress, testID }) => {
        const Frame = onPress ? Touchable : View;
        return (
          <Frame key={label} {...(onPress && { onPress })} style={styles.figure} testID={testID}>
            <AppText variant="heading" tone={tone ?? 'text'} tabular>
              {value}
              {unit ? <AppText variant="label" tone="secondary">{` ${unit}`}</AppText> : null}
            </AppText>
            <Row gap={2}>
              <AppText variant="caption" tone="muted" style={styles.caption}>
                {label}
              </AppText>
              {onPress && <Icon name="chevron-right" tone="muted" size={14} />}
            </Row>
          </Frame>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: space.md, rowGap: 2 },
  caption: { flexShrink: 1 },
  strip: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, minHeight: 48, minWidth: 64, maxWidth: '100%', gap: 2 },
});
