import { SERVICE_TYPES } from '@domain/services/forms';
import { ServiceForm } from '@/components/services/ServiceForm';
import { MissingPage } from '@/components/ui/MissingPage';
import type { ScreenProps } from '@/navigation/route';

export function ServiceFormScreen({ route }: ScreenProps<'ServiceForm'>) {
  const { type } = route.params;
  // A link can name any type.
  return SERVICE_TYPES.includes(type) ? <ServiceForm key={type} type={type} /> : <MissingPage />;
}
