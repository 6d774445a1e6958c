import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentFlow } from '../../components/moments/MomentFlow';
import { MomentPlaceholder } from '../../components/moments/MomentPlaceholder';
import { MomentResult } from '../../components/result/MomentResult';
import { Button } from '../../components/ui';
import { ThemeProvider } from '../../context/ThemeContext';
import type { ScreenProps } from '../../navigation/types';
import { createPreviewRound, usePreview } from '../../services/previews';

/** The partner plays their own campaign, in the buyer's colours. Nothing is stored or issued. */
export function MomentPreviewScreen({ route, navigation }: ScreenProps<'MomentPreview'>) {
  const { t } = useTranslation('moments');
  const query = usePreview(route.params.campaignId);
  const [replayCount, setReplayCount] = useState(0);

  const preview = query.data;
  if (!preview) return <MomentPlaceholder query={query} />;
  const actions = (
    <>
      <Button label={t('result.closePreview')} onPress={navigation.goBack} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('result.replayPreview')}
        onPress={() => setReplayCount(replayCount + 1)}
      />
    </>
  );
  return (
    <ThemeProvider mode="buyer">
      <MomentFlow
        key={replayCount}
        isPreview
        offer={preview.offer}
        startRound={() => Promise.resolve(createPreviewRound(preview))}
        renderResult={(outcome) => <MomentResult offer={preview.offer} outcome={outcome} actions={actions} />}
      />
    </ThemeProvider>
  );
}
