import type { PropsWithChildren } from 'react';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

export function TitledCard({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card>
      <SectionHeading>{title}</SectionHeading>
      {children}
    </Card>
  );
}
