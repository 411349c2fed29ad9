import { Screen } from '@/components/ui/Screen';

export function MigrationScreen() {
  return <Screen title="Orillas" header="large" />;
}
