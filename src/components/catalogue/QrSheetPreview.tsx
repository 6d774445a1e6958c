import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../themes';
import { createQrSvg, type QrSheet } from '../../utils/qrSheet';
import { AppText } from '../ui';

const A4_ASPECT_RATIO = 210 / 297;
const PAGE_WIDTH = 240;

function CardPreview({ sheet, width }: { sheet: QrSheet; width: number }) {
  const { colors } = useTheme();
  const scale = width / PAGE_WIDTH;
  const textProps = { align: 'center', allowFontScaling: false, color: 'ink' } as const;
  return (
    <View style={[styles.card, { width, padding: 14 * scale, borderColor: colors.outline }]}>
      <AppText {...textProps} variant="title" size={22 * scale} numberOfLines={1}>
        {sheet.store.brandName}
      </AppText>
      <View style={[styles.banner, { backgroundColor: sheet.bannerColor, padding: 6 * scale }]}>
        <AppText {...textProps} variant="title" size={17 * scale} numberOfLines={2}>
          {sheet.texts.headline}
        </AppText>
      </View>
      <SvgXml xml={createQrSvg(sheet.url)} width={165 * scale} height={165 * scale} />
      <AppText {...textProps} size={9 * scale} numberOfLines={3}>
        {sheet.texts.pitch}
      </AppText>
    </View>
  );
}

/** A miniature of the printed page. */
export function QrSheetPreview({ sheet }: { sheet: QrSheet }) {
  const { t } = useTranslation('catalogue');
  const { colors } = useTheme();
  const cardCount = sheet.layout === 'cards' ? 4 : 1;
  return (
    <View
      accessible
      role="img"
      aria-label={t('sheet.preview')}
      style={[styles.page, { backgroundColor: colors.paper }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <CardPreview key={index} sheet={sheet} width={PAGE_WIDTH / Math.sqrt(cardCount)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: PAGE_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: spacing.xs,
  },
  card: {
    aspectRatio: A4_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: StyleSheet.hairlineWidth,
    borderStyle: 'dashed',
  },
  banner: { alignSelf: 'stretch', transform: [{ rotate: '-2deg' }] },
});
