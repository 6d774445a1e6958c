import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm, useFormPricing } from '../../../hooks/builder/useBuilderForm';
import { getDefaultTitle } from '../../../utils/campaigns/createDraft';
import { SectionLabel } from '../../ui';
import { FormatEditor } from '../editors/FormatEditor';
import { CopyFields } from '../fields/CopyFields';
import { NumberField } from '../fields/NumberField';

export function ContentStep() {
  const { t } = useTranslation(['builder', 'ui']);
  const [format, reward] = useWatch({ control: useBuilderForm().control, name: ['format', 'reward'] });
  const defaultTitle = getDefaultTitle({ format, reward }, useFormPricing());
  return (
    <>
      <SectionLabel title={t(`ui:formats.${format}`)} />
      <FormatEditor format={format} />
      <NumberField
        name="durationSec"
        label={t('duration.label')}
        hint={t('duration.hint')}
        suffix={t('secondsSuffix')}
      />
      <SectionLabel title={t('copy.section')} />
      <CopyFields defaultTitle={defaultTitle} hasPictureField={format !== 'puzzle'} />
    </>
  );
}
