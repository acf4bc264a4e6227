import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '@/src/components/ui';
import { sizes, space } from '@/src/theme';

interface PanelHeadingProps {
  leading?: ReactNode;
  title: string;
  /** Muted lines under the title. Empty ones are left out. */
  lines?: (string | null | undefined | false)[];
}

export function PanelHeading({ leading, title, lines = [] }: PanelHeadingProps): ReactElement {
  return (
    <Row gap={14}>
      {leading}
      <Column fill gap={2} style={styles.clearOfClose}>
        <AppText variant="subheading" role="heading" aria-live="polite">
          {title}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant="small" tone={index === 0 ? 'secondary' : 'muted'}>
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  clearOfClose: { paddingRight: sizes.target - space.md },
});
