import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert } from 'react-native';
import type { PushMessage } from '@domain/inbox/push';
import type { Registration } from '@/services/notifications';

type Permission = Registration['permission'];

const KEY = 'orillas:dev:notificationPermission';

/** On a phone, alerts stand in for the system's question and for its notifications. */
export const tray = {
  async permission(): Promise<Permission> {
    return ((await AsyncStorage.getItem(KEY)) as Permission | null) ?? 'undetermined';
  },

  async ask(): Promise<void> {
    const answer = await new Promise<Permission>((resolve) =>
      Alert.alert('¿Permitir las notificaciones de Orillas?', undefined, [
        { text: 'No permitir', onPress: () => resolve('denied') },
        { text: 'Permitir', onPress: () => resolve('granted') },
      ]),
    );
    await AsyncStorage.setItem(KEY, answer);
  },

  show({ title, body }: PushMessage, onTap: () => void): void {
    Alert.alert(title, body, [{ text: 'Cerrar' }, { text: 'Abrir', onPress: onTap }]);
  },
};
