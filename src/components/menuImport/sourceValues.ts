import type { PickedFile } from '../../device/types';
import type { Language } from '../../i18n/languages';
import type { IconName } from '../../themes';

export const SOURCE_ICONS = { photos: 'camera', pdf: 'file-document', url: 'web' } satisfies Record<
  string,
  IconName
>;

export type SourceKind = keyof typeof SOURCE_ICONS;

export const SOURCE_KINDS = Object.keys(SOURCE_ICONS) as SourceKind[];

export interface SourceValues {
  kind: SourceKind;
  photos: PickedFile[];
  pdf: PickedFile | null;
  url: string;
  language: Language;
}

export function getSourceFiles({ kind, photos, pdf }: SourceValues): PickedFile[] {
  if (kind === 'photos') return photos;
  return kind === 'pdf' && pdf ? [pdf] : [];
}
