import type { ReactNode } from 'react';
import type { Tone } from '@/src/theme';
import { AppText, Capitals } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';
interface TaskCardProps {
  icon: IconName;
  /** The card's subject, in spaced capitals. */
  eyebrow: string;
  /** What to know, as a sentence with its figure. */
  title: string;
  hint?: string | undefined;
  tone?: Tone;
  /** Gives the card a coloured edge. */
  isPressing?: boolean;
  action?:
    Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'status' | 'disabled' | 'kind'> | undefined;
  children?: ReactNode;
  /** The action gets `<testID>-action`. */
  testID?: string;
}

/** One thing on Today, with the one action that deals with it. */
export function TaskCard({
  icon,
  eyebrow,
  title,
  hint,
  tone = 'secondary',
  isPressing,
  action,
  children,
  testID,
}: TaskCardProps): ReactNode {
  return (
    <Card edge={isPressing ? tone : undefined} testID={testID}>
      <Row gap={10}>
        <IconDisc name={icon} tone={tone} size={32} />
        <Capitals tone={tone}>{eyebrow}</Capitals>
      </Row>
      <Column gap={4}>
        <AppText variant="subheading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {children}
      {action && (
        <Button
          kind="tinted"
          tone="action"
          icon="arrow-right"
          {...action}
          testID={testID && `${testID}-action`}
        />
      )}
    </Card>
  );
}
