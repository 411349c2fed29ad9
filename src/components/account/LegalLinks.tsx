import { LEGAL_PAGES } from '@domain/account/legal';
import { Row } from '@/components/ui/Layout';
import { LegalLink } from './LegalLink';

export function LegalLinks() {
  return (
    <Row justify="center" gap={0} wrap>
      {LEGAL_PAGES.map((page) => (
        <LegalLink key={page} page={page} variant="small" />
      ))}
    </Row>
  );
}
