import { Screen } from '@/components/ui/Screen';

export function UpgradeScreen() {
  return <Screen title="Orillas" />;
}
