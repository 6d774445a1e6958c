import type { SceneContext } from './scenes';
import { getServerUrls } from './servers';

const ARABIC_NAMES = {
  'Café Jasmin': 'مقهى الياسمين',
  'La Marsa': 'المرسى',
  'Marsa Plage': 'شاطئ المرسى',
  'Almond croissant': 'كرواسون باللوز',
};

/** Renames part of the demo data in the wallet's and the list's responses, so that Arabic and Latin names share a line. */
export function substituteArabicNames({ page }: SceneContext) {
  const isRenamed = (url: URL) =>
    url.origin === getServerUrls().apiUrl && /^\/(wallet|coupons|list)/.test(url.pathname);
  return page.route(isRenamed, async (route) => {
    const response = await route.fetch();
    let body = await response.text();
    for (const [name, arabicName] of Object.entries(ARABIC_NAMES)) body = body.replaceAll(name, arabicName);
    await route.fulfill({ response, body });
  });
}
