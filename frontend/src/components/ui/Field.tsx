import type { ReactNode } from 'react';
import { radii, sizes, space, themedStyles, typeScale } from '@/src/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
}

/** A label above any input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  trailing,
  children,
}: FieldProps & { trailing?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Row spread>
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
        {trailing}
      </Row>
      {children}
      {error ? (
        <Row role="alert" gap={6}>
          <Icon name="alert-circle" tone="danger" size={14} />
          <AppText variant="small" tone="danger">
            {error}
          </AppText>
        </Row>
      ) : hint ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** The box that text, select and date inputs share. */
export const useInputStyles = themedStyles((theme) => ({
  box: {
    minHeight: sizes.fieldTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: theme.strongEdge,
    backgroundColor: theme.surface,
  },
  focused: { borderColor: theme.tones.action },
  invalid: { borderColor: theme.tones.danger },
  // With a line height, iOS sets a one-line input's text too low.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: theme.tones.text,
  },
}));
