import { z } from 'zod';
import { LocaleSchema } from '../http/schemas.js';

const DocumentNameSchema = z.enum(['privacy', 'rules', 'deletion']);

export const LegalDocumentQuerySchema = z.object({ name: DocumentNameSchema, locale: LocaleSchema });

export const LegalDocumentSchema = z
  .object({
    title: z.string(),
    summary: z.string(),
    sections: z.array(z.object({ heading: z.string(), body: z.string() })),
  })
  .meta({ id: 'LegalDocument' });

export type DocumentName = z.output<typeof DocumentNameSchema>;
export type LegalDocument = z.output<typeof LegalDocumentSchema>;
export type LegalTexts = Record<DocumentName, LegalDocument> & { operatorHeading: string };
