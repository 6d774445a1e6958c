import { html } from '../http/html.js';
import { negotiateLocale, sendPublicPage } from '../http/public-page.js';
import { defineRoute } from '../http/route.js';
import { getLegalDocument } from './documents.js';
import { LegalDocumentQuerySchema, LegalDocumentSchema, type DocumentName } from './schemas.js';

const PAGE_STYLE = 'section p { white-space: pre-line; } .panel { font-weight: 700; }';

function definePageRoute(path: string, name: DocumentName, summary: string) {
  return defineRoute({
    method: 'get',
    path,
    summary,
    access: 'public',
    responseContentType: 'text/html',
    async handle({ context, request, response }) {
      const locale = negotiateLocale(request);
      const document = getLegalDocument(context.config, name, locale);
      const sections = document.sections.map(
        ({ heading, body }) =>
          html`<section>
            <h2>${heading}</h2>
            <p class="muted">${body}</p>
          </section>`,
      );
      const body = html`<h1>${document.title}</h1>
        <p class="panel">${document.summary}</p>
        ${sections}`;
      sendPublicPage(response, { locale, title: document.title, body, style: PAGE_STYLE });
    },
  });
}

export const legalRoutes = [
  defineRoute({
    method: 'get',
    path: '/legal-documents',
    summary: 'Get the text of a legal document',
    access: 'public',
    query: LegalDocumentQuerySchema,
    response: LegalDocumentSchema,
    handle: async ({ context, query }) => getLegalDocument(context.config, query.name, query.locale),
  }),
  definePageRoute('/privacy', 'privacy', 'Show the privacy notice'),
  definePageRoute('/contest-rules', 'rules', 'Show the contest rules'),
  definePageRoute('/delete-account', 'deletion', 'Show how to delete an account'),
];
