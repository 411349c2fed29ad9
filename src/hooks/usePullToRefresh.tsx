import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useColors } from '@/context/theme';
import type { Read } from '@/hooks/useRead';

export function usePullToRefresh(read: Read<unknown> | undefined) {
  const colors = useColors();
  const [isPulled, setIsPulled] = useState(false);
  if (!read || Platform.OS === 'web') return undefined;
  const refresh = () => {
    setIsPulled(true);
    void read.refetch().finally(() => setIsPulled(false));
  };
  // Offline, the read waits for a connection, and the spinner must not wait with it.
  return (
    <RefreshControl
      refreshing={isPulled && !read.isPaused}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.navy]}
    />
  );
}
