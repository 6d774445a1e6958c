import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StoreCodeForm } from '../../components/catalogue/StoreCodeForm';
import { Viewfinder } from '../../components/counter/Viewfinder';
import { AppText, Banner, EmptyState, IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../themes';
import { parseStoreCode } from '../../utils/storeCode';

export function CatalogueScannerScreen({ route, navigation }: ScreenProps<'CatalogueScanner'>) {
  const { t } = useTranslation(['catalogue', 'common', 'counter']);
  const { camera } = useDevice();
  const permission = usePermission(camera);
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  // The camera reports one code on every frame.
  const hasOpenedStore = useRef(false);
  const isGranted = permission.status === 'granted';

  function openStore(text: string) {
    const qrSlug = parseStoreCode(text);
    setHasForeignCode(qrSlug === null);
    if (qrSlug === null || hasOpenedStore.current) return;
    hasOpenedStore.current = true;
    navigation.replace('StoreLink', { qrSlug });
  }

  const torchButton = isGranted && (
    <IconButton
      icon="flashlight"
      variant={isTorchOn ? 'primary' : 'secondary'}
      label={t(isTorchOn ? 'counter:torchOff' : 'counter:torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('scanner.title')} onClose={navigation.goBack} trailing={torchButton} />}
      contentStyle={styles.content}
    >
      {isGranted && (
        <>
          <View style={styles.viewfinder}>
            <Viewfinder isCameraOn={isFocused} isTorchOn={isTorchOn} onScan={openStore} />
          </View>
          {hasForeignCode ? (
            <Banner message={t('scanner.foreignCode')} />
          ) : (
            <AppText color="textMuted" align="center">
              {t('scanner.hint')}
            </AppText>
          )}
        </>
      )}
      {permission.status !== undefined && !isGranted && (
        <EmptyState
          icon="qrcode-scan"
          title={t('scanner.permissionTitle')}
          message={t('scanner.permissionMessage')}
          action={{
            label: t(permission.status === 'blocked' ? 'common:openSettings' : 'scanner.allowCamera'),
            onPress: () => void permission.request(),
          }}
        />
      )}
      <StoreCodeForm defaultCode={route.params?.code} onSubmit={openStore} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg },
  viewfinder: { flexGrow: 1, minHeight: 220, maxHeight: 320 },
});
