import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ProgressBar, ScreenHeader } from '../ui';

const STEPS = ['source', 'reading', 'review'] as const;

interface StepHeaderProps {
  step: (typeof STEPS)[number];
  onClose: () => void;
  trailing?: ReactElement;
}

export function StepHeader({ step, onClose, trailing }: StepHeaderProps) {
  const { t } = useTranslation('menuImport');
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <>
      <ScreenHeader title={t('title')} onClose={onClose} trailing={trailing} />
      <ProgressBar value={stepNumber / STEPS.length} segmentCount={STEPS.length} label={t(`steps.${step}`)} />
      <AppText variant="label" color="textMuted">
        {t(`steps.${step}`)}
      </AppText>
    </>
  );
}
