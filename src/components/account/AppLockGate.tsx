import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { useAppLock } from '@/hooks/settings/useAppLock';
import { Mark } from '@/icons/Mark';

/** Over any open sheet too. On iOS a second modal would not appear beside the first. */
function AboveAll({ children }: PropsWithChildren) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}

/** The app stays mounted under the cover, so locking loses nothing that was typed. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { isLocked, isCovered, unlock } = useAppLock();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.app, isCovered && styles.unseen]}
      >
        {children}
      </View>
      {isCovered && (
        <AboveAll>
          <Gradient testID="lock cover" style={[StyleSheet.absoluteFill, styles.cover]}>
            <StatusBar style="light" />
            <Mark size={96} />
            {isLocked && (
              <>
                <Text variant="title" serif color="white" role="heading" center>
                  {t('settings.lock.locked')}
                </Text>
                <Button
                  variant="accent"
                  icon="lock-open-outline"
                  label={t('settings.lock.unlock')}
                  onPress={unlock}
                />
              </>
            )}
          </Gradient>
        </AboveAll>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  unseen: { opacity: 0 },
  cover: { alignItems: 'center', justifyContent: 'center', gap: 24, padding: 32 },
});
