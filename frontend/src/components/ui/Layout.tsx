import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/src/theme';
import { Capitals } from './AppText';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = space.sm, fill, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({
  gap = space.sm,
  fill,
  wrap,
  spread,
  style,
  ...props
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap },
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

/** A part of a page under spaced capitals. */
export function Section({
  title,
  trailing,
  children,
}: {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap={12}>
      <Row spread>
        <Capitals role="heading" aria-level={2}>
          {title}
        </Capitals>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
