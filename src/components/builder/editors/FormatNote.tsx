import { useTranslation } from 'react-i18next';
import { formatStyles, type FormatName } from '../../../themes';
import { InfoLine, Panel } from '../../ui';

/** States how the format is won, above its settings. */
export function FormatNote({ format }: { format: FormatName }) {
  const { t } = useTranslation('builder');
  const { icon, color } = formatStyles[format];
  return (
    <Panel accent={color}>
      <InfoLine icon={icon} color={color} text={t(`notes.${format}`)} />
    </Panel>
  );
}
