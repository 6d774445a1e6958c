import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../themes';
import { createQrSvg, getBranchName, getDirectionSign, type QrSheet } from '../../utils/qrSheet';
import { formatStoreCode } from '../../utils/storeCode';
import { AppText, Skeleton } from '../ui';

const A4_ASPECT_RATIO = 210 / 297;
const PAGE_WIDTH = 240;
/** A card is laid out at this width and then scaled down, because AppText has a minimum font size. */
const CARD_WIDTH = 360;
const QR_SIZE = 200;

const TEXT_PROPS = { align: 'center', allowFontScaling: false, color: 'ink' } as const;

function CardPreview({ sheet, width }: { sheet: QrSheet; width: number }) {
  const { colors } = useTheme();
  const transform = [{ rotate: `${-2 * getDirectionSign(sheet.language)}deg` }];
  return (
    <View
      style={[
        styles.cell,
        sheet.layout === 'cards' && styles.cuttingLine,
        { width, height: width / A4_ASPECT_RATIO, borderColor: colors.outline },
      ]}
    >
      <View style={[styles.card, { transform: [{ scale: width / CARD_WIDTH }] }]}>
        <View>
          <AppText {...TEXT_PROPS} variant="title" size={32} numberOfLines={1}>
            {sheet.store.brandName}
          </AppText>
          <AppText {...TEXT_PROPS} size={12} numberOfLines={1}>
            {getBranchName(sheet.store)}
          </AppText>
        </View>
        <View style={[styles.banner, { backgroundColor: sheet.bannerColor, transform }]}>
          <AppText {...TEXT_PROPS} variant="title" size={23} numberOfLines={2}>
            {sheet.texts.headline}
          </AppText>
        </View>
        <SvgXml xml={createQrSvg(sheet.url)} width={QR_SIZE} height={QR_SIZE} />
        <AppText {...TEXT_PROPS} size={13}>
          {sheet.texts.pitch}
        </AppText>
        <View>
          <AppText {...TEXT_PROPS} variant="title" size={16}>
            Perkade
          </AppText>
          <AppText {...TEXT_PROPS} size={12}>
            {formatStoreCode(sheet.store.qrSlug)}
          </AppText>
        </View>
      </View>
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

export function QrSheetSkeleton() {
  return (
    <View style={styles.page}>
      <Skeleton kind="cut" width={PAGE_WIDTH} height={PAGE_WIDTH / A4_ASPECT_RATIO} />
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
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  cuttingLine: { borderWidth: StyleSheet.hairlineWidth, borderStyle: 'dashed' },
  card: {
    width: CARD_WIDTH,
    height: CARD_WIDTH / A4_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xl,
  },
  banner: { alignSelf: 'stretch', padding: spacing.sm },
});
