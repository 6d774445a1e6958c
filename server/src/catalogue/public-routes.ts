import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import { negotiateLocale, sendPublicPage } from '../http/public-page.js';
import { defineRoute } from '../http/route.js';
import { PAGE_STYLE } from './page-style.js';
import { PAGE_TEXTS } from './page-texts.js';
import { renderCatalogue, renderUnavailable } from './page.js';
import { findStoreBySlug, listCategories } from './queries.js';
import { getItemPage } from './read-items.js';
import { ItemQuerySchema } from './schemas.js';

export const publicCatalogueRoutes = [
  defineRoute({
    method: 'get',
    path: '/c/:qrSlug',
    summary: 'Show the catalogue of a store to a visitor without the app',
    access: 'public',
    query: ItemQuerySchema,
    responseContentType: 'text/html',
    async handle({ context: { pool }, params, query, request, response }) {
      const locale = negotiateLocale(request);
      const store = await findStoreBySlug(pool, params.qrSlug.toLowerCase());
      if (!store || store.isClosed) {
        const texts = PAGE_TEXTS[locale];
        const title = store ? texts.closedTitle : texts.unknownTitle;
        const body = renderUnavailable(locale, title, store ? texts.closedMessage : texts.unknownMessage);
        sendPublicPage(response.status(store ? 410 : 404), { locale, title, body, style: PAGE_STYLE });
        return;
      }

      const [categories, page] = await Promise.all([
        listCategories(pool, store.id),
        getItemPage(pool, store, query),
      ]);
      const categoryNames = categories.map(({ name }) => name);
      const body = renderCatalogue({ locale, store, categoryNames, query, ...page });
      response.setHeader('Cache-Control', 'no-cache');
      sendPublicPage(response, { locale, title: store.brandName, body, style: PAGE_STYLE });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Let iOS open catalogue links in the app',
    access: 'public',
    response: z.looseObject({}),
    async handle({ context: { config } }) {
      if (!config.APPLE_TEAM_ID || !config.IOS_BUNDLE_ID) {
        throw new ApiError('not_found', 'APPLE_TEAM_ID and IOS_BUNDLE_ID are not both set.');
      }
      const appIDs = [`${config.APPLE_TEAM_ID}.${config.IOS_BUNDLE_ID}`];
      return { applinks: { details: [{ appIDs, components: [{ '/': '/c/*' }] }] } };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Let Android open catalogue links in the app',
    access: 'public',
    response: z.array(z.looseObject({})),
    async handle({ context: { config } }) {
      if (!config.ANDROID_PACKAGE || !config.ANDROID_CERTIFICATE_FINGERPRINT) {
        throw new ApiError(
          'not_found',
          'ANDROID_PACKAGE and ANDROID_CERTIFICATE_FINGERPRINT are not both set.',
        );
      }
      const target = {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINT.toUpperCase().split(/\s*,\s*/),
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  }),
];
