import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExportRow } from '../../components/profile/ExportRow';
import { LanguageRow } from '../../components/profile/LanguageRow';
import { MemberCard } from '../../components/profile/MemberCard';
import { PartnerModeCard } from '../../components/profile/PartnerModeCard';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { AppText, EnterView, ListRow, Screen, ScreenHeader, SectionLabel } from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import { spacing } from '../../themes';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'legal']);
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <EnterView>
        <MemberCard user={user} onPress={() => navigation.navigate('EditProfile')} />
      </EnterView>
      <EnterView index={1}>
        <PartnerModeCard />
      </EnterView>
      <EnterView index={2} style={styles.section}>
        <SectionLabel title={t('sections.settings')} />
        <LanguageRow />
        <ListRow
          icon="bell"
          title={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="eye-off"
          title={t('hiddenBrands.title')}
          onPress={() => navigation.navigate('HiddenBrands')}
        />
      </EnterView>
      <EnterView index={3} style={styles.section}>
        <SectionLabel title={t('sections.data')} />
        <ListRow
          icon="shield-lock"
          title={t('legal:titles.privacy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="scale-balance"
          title={t('legal:titles.rules')}
          onPress={() => navigation.navigate('Legal', { document: 'rules' })}
        />
        <ExportRow />
        <ListRow
          icon="delete-forever"
          color="error"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </EnterView>
      <SignOutButton />
      <AppText size={12} color="textMuted" align="center">
        {t('credits', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginBottom: spacing.xs } });
