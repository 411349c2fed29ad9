import type { PropsWithChildren } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import type { EmptyStateProps } from './EmptyState';
import { IconDisc } from './IconDisc';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A section that says what it holds and offers the next step, as on Profile. */
export function PromptCard({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card>
      <Row gap={12}>
        <IconDisc icon={icon} tone={tone} />
        <Stack gap={2} grow>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          <Text variant="small" color="muted">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
      {action && <Button variant="outline" {...action} />}
    </Card>
  );
}
