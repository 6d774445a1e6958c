import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { usePermission } from '../../hooks/usePermission';
import { AppText, Button, Dialog, Icon, IconButton, InfoLine } from '../ui';

export function BarcodeScanButton({ onScan }: { onScan: (barcode: string) => void }) {
  const { t } = useTranslation(['catalogue', 'common']);
  const { camera } = useDevice();
  const { colors } = useTheme();
  const permission = usePermission(camera);
  const [isOpen, setIsOpen] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function acceptBarcode(barcode: string) {
    setIsOpen(false);
    onScan(barcode);
  }

  return (
    <>
      <IconButton variant="ghost" icon="barcode-scan" label={t('editor.scanBarcode')} onPress={openScanner} />
      <Dialog visible={isOpen} title={t('editor.scanBarcode')} onClose={() => setIsOpen(false)}>
        {permission.status === 'granted' ? (
          <>
            <View style={[styles.frame, { borderColor: colors.primary }]}>
              <camera.ScannerView codeKind="barcode" onScan={acceptBarcode} style={StyleSheet.absoluteFill} />
              <View style={styles.guide}>
                <Icon name="barcode" size={140} />
              </View>
            </View>
            <AppText color="textMuted">{t('editor.scanBarcodeHint')}</AppText>
          </>
        ) : (
          <>
            <InfoLine icon="camera-off" text={t('scanner.permissionTitle')} />
            <Button
              label={t(permission.status === 'blocked' ? 'common:openSettings' : 'scanner.allowCamera')}
              onPress={() => void permission.request()}
            />
          </>
        )}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    overflow: 'hidden',
  },
  guide: { opacity: 0.14 },
});
