import { Screen } from '@/components/ui/Screen';

export function ToolsScreen() {
  return <Screen title="Orillas" header="large" />;
}
