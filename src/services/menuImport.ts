import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../device/types';
import type { Language } from '../i18n/languages';
import { api, uploadFiles, type RequestBody, type Schemas } from './api';
import { refreshCatalogue } from './catalogue';

export type MenuImport = Schemas['MenuImport'];
export type ImportedItem = Schemas['ImportedItem'];

const POLL_INTERVAL_MS = 600;

export interface ExtractionInput {
  language: Language;
  /** Photos or one PDF. Without files the server reads `url`. */
  files: PickedFile[];
  url: string;
}

export type ExtractionState =
  | { phase: 'idle' }
  | { phase: 'uploading' | 'queued' | 'running'; progress: number }
  | { phase: 'succeeded'; items: ImportedItem[] }
  | { phase: 'failed'; failureCode: NonNullable<MenuImport['failureCode']> }
  | { phase: 'requestFailed'; error: Error };

function getImportState({ status, progress, items, failureCode }: MenuImport): ExtractionState {
  if (status === 'succeeded') return { phase: status, items };
  if (status === 'failed') return { phase: status, failureCode: failureCode ?? 'interrupted' };
  return { phase: status, progress };
}

const isActive = (menuImport?: MenuImport) =>
  !menuImport || ['queued', 'running'].includes(menuImport.status);

/** Uploads a menu and follows its import. Cancelling, or leaving the screen, stops the work on the server too. */
export function useMenuExtraction(storeId: string) {
  const [uploadProgress, setUploadProgress] = useState(0);
  const uploadController = useRef<AbortController>(null);
  const upload = useMutation({
    mutationFn: ({ language, files, url }: ExtractionInput) => {
      uploadController.current = new AbortController();
      setUploadProgress(0);
      return uploadFiles('/ai/extract', {
        query: { storeId, language },
        files,
        fields: files.length === 0 ? { url } : {},
        onProgress: setUploadProgress,
        signal: uploadController.current.signal,
      });
    },
  });
  const importId = upload.data?.id;
  const poll = useQuery({
    queryKey: ['menuImport', importId],
    queryFn: importId
      ? ({ signal }) => api.get('/ai/extract/{importId}', { path: { importId }, signal })
      : skipToken,
    enabled: ({ state }) => isActive(state.data),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  // If the request fails, the next import or the nightly job removes this one.
  const { mutate: deleteImport } = useMutation({
    mutationFn: (id: string) => api.delete('/ai/extract/{importId}', { path: { importId: id } }),
  });

  useEffect(() => () => uploadController.current?.abort(), []);
  useEffect(() => (importId ? () => deleteImport(importId) : undefined), [importId, deleteImport]);

  function getState(): ExtractionState {
    const error = upload.error ?? poll.error;
    if (error) return { phase: 'requestFailed', error };
    if (upload.isPending) return { phase: 'uploading', progress: uploadProgress };
    return upload.data ? getImportState(poll.data ?? upload.data) : { phase: 'idle' };
  }

  function cancelExtraction() {
    uploadController.current?.abort();
    upload.reset();
  }

  return { state: getState(), startExtraction: upload.mutate, cancelExtraction };
}

export function useSaveImport(brandId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RequestBody<'post', '/brands/{brandId}/imported-items'>) =>
      api.post('/brands/{brandId}/imported-items', { path: { brandId }, body, timeoutMs: 60_000 }),
    onSuccess(_counts, { storeIds }) {
      for (const storeId of storeIds) void refreshCatalogue(queryClient, storeId);
    },
  });
}
