import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QrSheetPreview, QrSheetSkeleton } from '../../components/catalogue/QrSheetPreview';
import {
  AppText,
  Banner,
  Button,
  ChipGroup,
  InfoLine,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Select,
} from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/types';
import { getApiUrl } from '../../services/api';
import { useCatalogue, type Catalogue } from '../../services/catalogue';
import { categoryStyles, spacing } from '../../themes';
import { joinDetails } from '../../utils/details';
import { createQrSheetHtml, type QrSheet, type SheetLayout } from '../../utils/qrSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function QrSheetScreen({ route, navigation }: ScreenProps<'QrSheet'>) {
  const { t } = useTranslation('catalogue');
  const { documents } = useDevice();
  const query = useCatalogue(route.params.storeId);
  const [layout, setLayout] = useState<SheetLayout>('cards');
  const [language, setLanguage] = useState(useLanguage());

  function createSheet({ store, publicUrl }: Catalogue): QrSheet {
    const hasMenu = store.category === 'cafe' || store.category === 'restaurant';
    const texts = {
      headline: t(hasMenu ? 'sheet.menuHeadline' : 'sheet.catalogueHeadline', { lng: language }),
      pitch: t('sheet.pitch', { lng: language }),
      codeLabel: t('scanner.code', { lng: language }),
    };
    const bannerColor = categoryStyles[store.category].color;
    return { layout, language, url: publicUrl, apiUrl: getApiUrl(), bannerColor, store, texts };
  }

  const exportSheet = useMutation({
    async mutationFn(action: 'print' | 'share') {
      if (!query.data) return;
      const html = createQrSheetHtml(createSheet(query.data));
      const fileName = `${query.data.store.name} ${t(`sheet.${layout}`)}.pdf`;
      await (action === 'print' ? documents.printHtml(html) : documents.shareHtmlAsPdf({ html, fileName }));
    },
  });

  const getButtonProps = (action: 'print' | 'share') => ({
    label: t(`sheet.${action}`),
    isLoading: exportSheet.isPending && exportSheet.variables === action,
    disabled: !query.data,
    onPress: () => exportSheet.mutate(action),
    style: styles.action,
  });

  return (
    <Screen
      header={<ScreenHeader title={t('tools.QrSheet')} onBack={navigation.goBack} />}
      footer={
        <>
          {exportSheet.isError && <Banner message={t('sheet.failed')} />}
          <View style={styles.actions}>
            <Button variant="secondary" icon="share-variant" {...getButtonProps('share')} />
            <Button icon="printer" {...getButtonProps('print')} />
          </View>
        </>
      }
    >
      <ChipGroup
        label={t('sheet.layout')}
        value={layout}
        onChange={setLayout}
        options={[
          { value: 'cards', label: t('sheet.cards'), icon: 'view-grid' },
          { value: 'poster', label: t('sheet.poster'), icon: 'file' },
        ]}
      />
      <QueryBoundary query={query} skeleton={<QrSheetSkeleton />}>
        {(catalogue) => (
          <>
            <QrSheetPreview sheet={createSheet(catalogue)} />
            <AppText variant="label" color="textMuted" align="center">
              {joinDetails([catalogue.store.name, t(`sheet.${layout}Hint`)])}
            </AppText>
            <Select
              label={t('sheet.language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={setLanguage}
            />
            <InfoLine icon="cellphone" text={t('sheet.worksWithoutApp')} />
            <InfoLine icon="autorenew" text={t('sheet.staysValid')} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
