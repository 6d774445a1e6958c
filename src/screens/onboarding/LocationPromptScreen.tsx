import { useTranslation } from 'react-i18next';
import { StepIntro } from '../../components/onboarding/StepIntro';
import {
  Button,
  EmptyState,
  EnterView,
  InfoLine,
  Panel,
  AppText,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useUser } from '../../context/SessionContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { isolateLeftToRight } from '../../utils/text';

interface LocationPromptScreenProps {
  isNewUser: boolean;
  onDone: () => void;
}

/** The step after sign-in: it confirms a new account, and explains location before the system asks for it. */
export function LocationPromptScreen({ isNewUser, onDone }: LocationPromptScreenProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { handle } = useUser();
  const { permission, selectDevicePosition } = useSearchArea();
  // A short screen has room for the emblem or the new account's panel, not both.
  const Intro = useIsCompactHeight() && isNewUser ? StepIntro : EmptyState;

  const footer =
    permission === 'undetermined' ? (
      <>
        <Button
          icon="crosshairs-gps"
          label={t('location.allow')}
          onPress={() => void selectDevicePosition().finally(onDone)}
        />
        <Button variant="secondary" label={t('location.skip')} onPress={onDone} />
      </>
    ) : (
      <Button label={t('common:continue')} onPress={onDone} />
    );

  return (
    <Screen
      header={<ScreenHeader title={t(isNewUser ? 'welcome.title' : 'welcome.returningTitle')} />}
      footer={footer}
    >
      {isNewUser && (
        <EnterView>
          <Panel accent="success">
            <AppText variant="heading" color="success">
              {t('welcome.accountCreated')}
            </AppText>
            <AppText size={14}>{t('welcome.handle', { handle: isolateLeftToRight(`@${handle}`) })}</AppText>
          </Panel>
        </EnterView>
      )}
      <Intro icon="map-marker-radius" title={t('location.title')} message={t('location.message')} />
      <InfoLine icon="shield-lock" color="success" text={t('location.privacy')} />
    </Screen>
  );
}
