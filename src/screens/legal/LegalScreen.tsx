import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EnterView,
  Icon,
  Numeral,
  Panel,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useLegalDocument } from '../../services/legal';
import { spacing } from '../../themes';

function DocumentSkeleton() {
  return (
    <View style={styles.document}>
      <Skeleton kind="cut" height={96} />
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={styles.skeletonSection}>
          <Skeleton width="55%" height={26} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </View>
      ))}
    </View>
  );
}

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { document } = route.params;
  const { t } = useTranslation('legal');
  const query = useLegalDocument(document);
  return (
    <Screen header={<ScreenHeader title={t(`titles.${document}`)} onBack={navigation.goBack} />}>
      <QueryBoundary query={query} skeleton={<DocumentSkeleton />}>
        {({ summary, sections }) => (
          <EnterView style={styles.document}>
            <Panel fill="surfaceRaised" shadow="secondary" style={styles.row}>
              <Icon
                name={document === 'privacy' ? 'shield-lock' : 'scale-balance'}
                size={40}
                color="primary"
              />
              <AppText variant="bodyBold" style={styles.text}>
                {summary}
              </AppText>
            </Panel>
            {sections.map(({ heading, body }, index) => (
              // Focusable, so that a hardware keyboard can scroll through the text.
              <View key={heading} tabIndex={0} style={styles.section}>
                <View style={styles.row}>
                  <Numeral value={index + 1} digitCount={2} size={30} color="primary" />
                  <AppText role="heading" variant="heading" size={24} style={styles.text}>
                    {heading}
                  </AppText>
                </View>
                <AppText selectable color="textMuted">
                  {body}
                </AppText>
              </View>
            ))}
          </EnterView>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  document: { gap: spacing.xl },
  section: { gap: spacing.xs },
  skeletonSection: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
