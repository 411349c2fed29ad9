import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Upgrade } from '@/components/pro/Upgrade';
import { useIsPro } from '@/hooks/pro/usePlan';
import type { ScreenProps } from '@/navigation/route';

export function UpgradeScreen({ route, navigation }: ScreenProps<'Upgrade'>) {
  const isPro = useIsPro();
  const [cameAsPro] = useState(isPro);
  const isDone = useIsFocused() && isPro && !cameAsPro;
  // Closing is what resumes the action that led here.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);
  return <Upgrade reason={route.params?.reason} />;
}
