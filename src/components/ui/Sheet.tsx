import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS } from '@/constants/layout';
import { makeStyles } from '@/context/theme';
import { Ground } from './IconButton';
import { Stack } from './Layout';
import { Text } from './Text';
import { Toasts } from './Toasts';

export const InSheet = createContext(false);

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

/** Open while it is mounted. Show one at a time: iOS presents no second modal beside a first. */
export function Sheet({ title, subtitle, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            enableOverDrag={false}
            overDragResistanceFactor={0}
            onClose={onClose}
            topInset={insets.top + 32}
            keyboardBlurBehavior="restore"
            animationConfigs={{ duration: 280 }}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Handle}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Stack gap={16} style={[styles.content, { paddingBottom: insets.bottom + 20 }]}>
                <Stack gap={4}>
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="small" color="muted">
                      {subtitle}
                    </Text>
                  ) : null}
                </Stack>
                <Ground value="plain">
                  <InSheet value>{children}</InSheet>
                </Ground>
              </Stack>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <Toasts inSheet />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  grip: { alignItems: 'center', paddingVertical: 10 },
  handle: { width: 36, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  content: { paddingHorizontal: 20, paddingTop: 4 },
}));
