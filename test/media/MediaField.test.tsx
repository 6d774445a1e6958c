import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MediaField } from '../../src/components/media/MediaField';
import { createProblem, renderComponent } from '../support';
import type { FakeRoutes } from '../support/fakeApi';
import { createFakeDevice, createFakeFile } from '../support/fakeDevice';

const UPLOAD_ROUTE = 'POST /media';
const media = { url: '/media/photo.webp', kind: 'image' };

async function pickPhoto(response: FakeRoutes[string], sizeBytes = 1024) {
  const onChange = jest.fn();
  const pickPhotos = jest.fn(async () => [{ ...createFakeFile('photo.jpeg', 'image/jpeg'), sizeBytes }]);
  const { api } = await renderComponent(<MediaField label="Picture" value={null} onChange={onChange} />, {
    routes: { [UPLOAD_ROUTE]: response },
    device: { files: { ...createFakeDevice().files, pickPhotos } },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a photo' }));
  return { api, onChange, pickPhotos };
}

it('reports the path of the uploaded photo', async () => {
  const { onChange } = await pickPhoto(media);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(media.url));
});

it('retries a failed upload without picking the file again', async () => {
  const { api, onChange, pickPhotos } = await pickPhoto(createProblem(507, 'storage_unavailable'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.routes[UPLOAD_ROUTE] = media;

  fireEvent.press(retryButton);

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(media.url));
  expect(pickPhotos).toHaveBeenCalledTimes(1);
});

it('refuses an oversized photo with its limit before uploading', async () => {
  const { api } = await pickPhoto(media, 15 * 1024 * 1024 + 1);
  expect(await screen.findByText('This file is too large. The limit is 15 MB.')).toBeOnTheScreen();
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

it('offers no retry for a file that the server refused', async () => {
  await pickPhoto(createProblem(422, 'file_damaged'));
  await screen.findByText('This file is damaged. Choose another one.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('refuses a video that was named as a photo', async () => {
  const { onChange } = await pickPhoto({ url: '/media/clip.mp4', kind: 'video' });
  expect(await screen.findByText(/This type of file can’t be used here/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

it('returns to the picker when the upload is cancelled', async () => {
  let finishUpload = () => {};
  const { onChange } = await pickPhoto(() => new Promise((resolve) => (finishUpload = () => resolve(media))));

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  finishUpload();

  expect(await screen.findByRole('button', { name: 'Choose a photo' })).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
