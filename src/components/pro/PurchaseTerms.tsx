import { StyleSheet } from 'react-native';
import { LegalLink } from '@/components/account/LegalLink';
import { Row } from '@/components/ui/Layout';

export function PurchaseTerms() {
  return (
    <Row gap={0} justify="center" style={styles.links}>
      <LegalLink page="terms" variant="caption" role="link" />
      <LegalLink page="privacy" variant="caption" role="link" />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than their words, and reach into the space around them.
  links: { marginVertical: -10 },
});
