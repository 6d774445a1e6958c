import type { FilePicker, PickedFile } from '../../src/device/types';

function chooseFiles(accept: string, maxCount = 1): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const chosenFiles = Array.from(input.files ?? []).slice(0, maxCount);
      resolve(
        chosenFiles.map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
          formPart: file,
        })),
      );
    };
    input.click();
  });
}

export const files: FilePicker = {
  pickPhotos: ({ maxCount }) => chooseFiles('image/jpeg,image/png,image/webp', maxCount),
  pickVideo: async () => (await chooseFiles('video/mp4'))[0] ?? null,
  pickPdf: async () => (await chooseFiles('application/pdf'))[0] ?? null,
};
