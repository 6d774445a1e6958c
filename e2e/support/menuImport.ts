import { tmpdir } from 'node:os';
import path from 'node:path';
import type { App } from './app';

const MENU_HTML = `<meta charset="utf-8">
<style>
  body { margin: 0; padding: 40px 70px; background: #f6ecd9; color: #2b2118; font: 28px sans-serif; rotate: 1.5deg }
  p { display: flex; justify-content: space-between; margin: 22px 0 4px; font-weight: bold }
  small { font-size: 21px }
</style>
<h2>Hot drinks</h2>
<p><span>Cappuccino</span><span>5,500</span></p><small>Double shot, steamed milk</small>
<p><span>Almond Tea</span><span>4,200</span></p><small>Fresh mint, roasted almonds</small>
<h2>Pastries</h2>
<p><span>Lemon Tart</span><span>6,800</span></p><small>Shortcrust, meringue</small>
<p><span>Pistachio Baklava</span><span>7,900</span></p><small>Honey, orange blossom</small>`;

/** Draws a slightly tilted menu with four items in dinars, and returns the path of its JPEG. */
export async function drawMenuPhoto({ page }: App, html = MENU_HTML): Promise<string> {
  const photoPath = path.join(tmpdir(), `perkade-menu-${process.pid}.jpg`);
  const menuPage = await page.context().newPage();
  await menuPage.setViewportSize({ width: 800, height: 900 });
  await menuPage.setContent(html);
  await menuPage.screenshot({ path: photoPath });
  await menuPage.close();
  return photoPath;
}

export async function openMenuImport(app: App): Promise<void> {
  await app.openTab('PartnerCatalogue');
  // An empty catalogue offers the import under another label than a filled one.
  await app.pressButton(
    new RegExp(`^(${app.t('catalogue:partner.import')}|${app.t('catalogue:tools.MenuImport')})$`),
  );
}

export async function addMenuPhoto(app: App, photoPath: string): Promise<void> {
  await app.pickFiles(() => app.pressButton(app.t('menuImport:photos.choose')), [photoPath]);
  await app.page.getByRole('button', { name: app.t('menuImport:photos.remove', { number: 1 }) }).waitFor();
}
