import escapeHtml from 'escape-html';
import { create as createQrCode } from 'qrcode';
import { getDirection, type Language } from '../i18n/languages';
import { createHtmlDocument } from './html';
import { formatStoreCode } from './storeCode';

export type SheetLayout = 'cards' | 'poster';

export interface QrSheet {
  layout: SheetLayout;
  language: Language;
  url: string;
  apiUrl: string;
  bannerColor: string;
  store: { name: string; brandName: string; qrSlug: string };
  texts: { headline: string; pitch: string; codeLabel: string };
}

const QUIET_ZONE_MODULE_COUNT = 4;
const LONG_BRAND_NAME_LENGTH = 22;
/** The Latin, Cyrillic and Arabic title fonts that the server provides. */
const TITLE_FONT_FAMILIES = ['anton', 'oswald', 'cairo'];

/** Black on white with a four-module margin. Level Q still scans when a quarter of the code is stained. */
export function createQrSvg(text: string): string {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'Q' }).modules;
  const width = size + 2 * QUIET_ZONE_MODULE_COUNT;
  const path = Array.from(data, (isDark, index) => {
    const x = (index % size) + QUIET_ZONE_MODULE_COUNT;
    const y = Math.floor(index / size) + QUIET_ZONE_MODULE_COUNT;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  }).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${width}"><rect width="${width}" height="${width}" fill="#fff"/><path d="${path}" fill="#000"/></svg>`;
}

/** -1 mirrors the banner. It follows the language of the sheet, which can differ from that of the app. */
export function getDirectionSign(language: Language): number {
  return getDirection(language) === 'rtl' ? -1 : 1;
}

/** Empty when it would repeat the brand. */
export function getBranchName({ name, brandName }: QrSheet['store']): string {
  return name === brandName ? '' : name;
}

function createFontFace(apiUrl: string, family: string): string {
  const fontUrl = encodeURI(`${apiUrl}/fonts/${family}.woff2`);
  return `@font-face { font-family: ${family}; font-weight: 800; font-display: swap; src: url("${fontUrl}"); }`;
}

/**
 * Lengths are relative to the page width, because iOS and Android print CSS pixels at different sizes.
 * The height also fits US Letter, which is shorter than A4.
 */
function createStyle({ layout, language, apiUrl, bannerColor }: QrSheet): string {
  const sign = getDirectionSign(language);
  return `
    ${TITLE_FONT_FAMILIES.map((family) => createFontFace(apiUrl, family)).join('\n')}
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html { font-size: ${layout === 'cards' ? 2 : 4}vw; }
    body { display: flex; flex-wrap: wrap; background: #fff; color: #04101f; font-family: system-ui, sans-serif; }
    .card { display: flex; flex-direction: column; align-items: center; justify-content: space-between;
      width: 24.9rem; height: 32rem; padding: 1.6rem 1.8rem; overflow: hidden; text-align: center; overflow-wrap: anywhere;
      border: ${layout === 'cards' ? '1px dashed #a3b4cf' : 0}; }
    h1, h2, p { text-wrap: balance; word-break: keep-all; }
    h1, h2, .wordmark { font-family: ${TITLE_FONT_FAMILIES.join(', ')}, system-ui, sans-serif; font-weight: 800;
      line-height: 1.2; text-transform: uppercase; }
    h1 { font-size: 2.2rem; }
    h1.long { font-size: 1.15rem; }
    h2 { align-self: stretch; margin: 0.9rem 0.4rem 0.5rem; padding: 0.6rem; background: ${bannerColor};
      box-shadow: ${0.3 * sign}rem 0.3rem #081426; font-size: 1.6rem; transform: rotate(${-2 * sign}deg) skewX(${-6 * sign}deg); }
    svg { flex: 0 1 17rem; width: 17rem; min-height: 0; }
    p { margin-bottom: 0.5rem; font-size: 0.85rem; line-height: 1.35; }
    small { display: block; color: #3d4b63; font-size: 0.72rem; }
    .wordmark { font-size: 1.1rem; letter-spacing: 0.15rem; }`;
}

/** One A4 page: four table cards with cutting lines, or one poster. */
export function createQrSheetHtml(sheet: QrSheet): string {
  const { store, texts, language } = sheet;
  const card = `<section class="card">
    <header>
      <h1 dir="auto" class="${store.brandName.length > LONG_BRAND_NAME_LENGTH ? 'long' : ''}">${escapeHtml(store.brandName)}</h1>
      <small dir="auto">${escapeHtml(getBranchName(store))}</small>
    </header>
    <h2>${escapeHtml(texts.headline)}</h2>
    ${createQrSvg(sheet.url)}
    <p>${escapeHtml(texts.pitch)}</p>
    <footer>
      <div class="wordmark">Perkade</div>
      <small>${escapeHtml(texts.codeLabel)} <b dir="ltr">${escapeHtml(formatStoreCode(store.qrSlug))}</b></small>
    </footer>
  </section>`;
  const bodyHtml = card.repeat(sheet.layout === 'cards' ? 4 : 1);
  return createHtmlDocument({ language, title: store.brandName, style: createStyle(sheet), bodyHtml });
}
