import type { PropsWithChildren } from 'react';
import { Card } from './Card';
import { Text } from './Text';

export function TitledCard({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
