import { useTranslation } from 'react-i18next';
import { PictureField } from '../fields/CopyFields';
import { FormatNote } from './FormatNote';

export function PuzzleEditor() {
  const { t } = useTranslation('builder');
  return (
    <>
      <FormatNote format="puzzle" />
      <PictureField isSquare hint={t('puzzle.pictureHint')} />
    </>
  );
}
