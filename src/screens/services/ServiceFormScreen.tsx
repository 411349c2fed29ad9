import { useEffect } from 'react';
import { SERVICE_TYPES } from '@domain/services/forms';
import { ServiceForm } from '@/components/services/ServiceForm';
import type { ScreenProps } from '@/navigation/route';

export function ServiceFormScreen({ route, navigation }: ScreenProps<'ServiceForm'>) {
  const { type } = route.params;
  // A link can name any type.
  const isKnown = SERVICE_TYPES.includes(type);
  useEffect(() => {
    if (!isKnown) navigation.replace('Services');
  }, [isKnown, navigation]);
  return isKnown ? <ServiceForm key={type} type={type} /> : null;
}
