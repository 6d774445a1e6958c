import { useForm, useWatch } from 'react-hook-form';
import { ProgressStep } from '../../components/menuImport/ProgressStep';
import { ReviewStep } from '../../components/menuImport/ReviewStep';
import { getSourceFiles, type SourceValues } from '../../components/menuImport/sourceValues';
import { SourceStep } from '../../components/menuImport/SourceStep';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { useMenuExtraction } from '../../services/menuImport';

export function MenuImportScreen({ route, navigation }: ScreenProps<'MenuImport'>) {
  const { storeId } = route.params;
  // The form lives above the steps, so that a failed or cancelled import returns to the same input.
  const form = useForm<SourceValues>({
    defaultValues: { kind: 'photos', photos: [], pdf: null, url: '', language: useLanguage() },
  });
  const { state, startExtraction, cancelExtraction } = useMenuExtraction(storeId);
  const [kind, photos, pdf, url] = useWatch({
    control: form.control,
    name: ['kind', 'photos', 'pdf', 'url'],
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(photos.length > 0 || pdf !== null || url !== '');
  const sourcePhotos = kind === 'photos' ? photos : [];

  function closeAfterSave() {
    allowLeaving();
    navigation.goBack();
  }

  function renderStep() {
    switch (state.phase) {
      case 'uploading':
      case 'queued':
      case 'running':
        return <ProgressStep {...state} photo={sourcePhotos[0]} onCancel={cancelExtraction} />;
      case 'succeeded':
        return (
          <ReviewStep
            storeId={storeId}
            items={state.items}
            photos={sourcePhotos}
            onClose={navigation.goBack}
            onSaved={closeAfterSave}
          />
        );
      default:
        return (
          <SourceStep
            form={form}
            state={state}
            onSubmit={(values) => startExtraction({ ...values, files: getSourceFiles(values) })}
            onAddManually={() => navigation.navigate('ItemEditor', { storeId })}
            onClose={navigation.goBack}
          />
        );
    }
  }

  return (
    <>
      {renderStep()}
      {discardDialog}
    </>
  );
}
