export const PAGE_STYLE = `
  h3, .price, .slant { font-family: var(--title-font); font-weight: 800; }
  h1 { margin-block: 14px 18px; font-size: 30px; }
  .banner { --shadow: calc(3px * var(--sign)) 3px var(--secondary); width: fit-content; margin: 24px 4px 14px;
    padding: 5px 16px; color: var(--on-accent); rotate: calc(-2deg * var(--sign)); }
  .app-link { position: relative; float: inline-end; margin-top: -34px; padding: 11px 0; font-size: 14px; }
  .store { clear: both; display: flex; align-items: center; justify-content: space-between; gap: 12px; }
  .store img { flex: none; border-radius: 50%; object-fit: cover; }
  .slant { display: inline-flex; align-items: center; min-height: 44px; padding: 6px 18px; border: 0; cursor: pointer;
    background: none; color: var(--on-accent); font-size: 16px; line-height: 1.25; text-decoration: none; text-transform: uppercase; }
  .slant:active { scale: 0.95; }
  .slant[aria-current='false'], .secondary { --fill: var(--raised); color: #fff; }
  form { display: flex; gap: 10px; margin: 16px 0 8px; padding-inline-end: 5px; }
  form .slant, .categories .slant { flex: none; }
  input { flex: 1; min-width: 0; padding: 0 14px; border: 0; border-bottom: 2px solid var(--muted); border-radius: 0;
    background: var(--surface); color: #fff; font: inherit; }
  ::placeholder { color: var(--muted); }
  .categories { position: sticky; top: 0; z-index: 1; display: flex; gap: 8px; margin: 0 -20px; padding: 8px 25px;
    overflow-x: auto; background: var(--background); scrollbar-width: none; scroll-padding: 25px; }
  .categories [aria-current='true'] { scroll-initial-target: nearest; }
  ul { display: grid; gap: 10px; margin: 0; padding: 0; list-style: none; }
  li { display: flex; align-items: center; gap: 14px; padding: 12px; background: var(--surface);
    clip-path: polygon(0 0, 100% 0, 100% calc(100% - 14px), calc(100% - 14px) 100%, 0 100%); }
  [dir='rtl'] li { clip-path: polygon(0 0, 100% 0, 100% 100%, 14px 100%, 0 calc(100% - 14px)); }
  li > div { min-width: 0; }
  h3 { margin: 0; font-size: 18px; line-height: 1.3; text-transform: uppercase; }
  li .muted { font-size: 14px; line-height: 1.4; }
  .artwork { flex: none; width: 72px; height: 72px; object-fit: cover; fill: #fff;
    background: linear-gradient(114deg, hsl(var(--hue), 100%, 68%) 22%, #fff 22.5% 25%,
      hsl(var(--hue), 75%, 36%) 25.5%); }
  .price { color: var(--primary); font-size: 19px; }
  .sold-out .artwork { opacity: 0.4; }
  .sold-out .price { color: var(--muted); }
  .sold-out strong { margin-inline-start: 8px; color: #ff6b7a; font-size: 14px; white-space: nowrap; }
  .pages { display: flex; flex-wrap: wrap; justify-content: center; gap: 12px; margin: 20px 0; }
  .panel { margin-top: 20px; }
  .panel .slant { margin-top: 12px; }
`;
