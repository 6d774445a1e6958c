import type { Phrases } from './phrases.js';

export const germanPhrases: Phrases = {
  formats: {
    fortune: {
      hooks: ['Dreh und gewinn', 'Versuch dein Glück', 'Das Glücksrad des Tages'],
      instructions: 'Dreh einmal am Tag das Rad und sieh, wo es stehen bleibt.',
    },
    reveal: {
      hooks: ['Rubbeln und gewinnen', 'Was steckt darunter?', 'Dein Glückslos'],
      instructions: 'Rubbel das Los des Tages frei und sieh, was es verbirgt.',
    },
    tap: {
      hooks: ['Tippen und gewinnen', 'Flinke Finger', 'Schlag die Uhr'],
      instructions: 'Erreiche das Ziel, bevor die Zeit abläuft.',
    },
    watch: {
      hooks: ['Ansehen und gewinnen', 'Hinter den Kulissen', 'Film ab'],
      instructions: 'Sieh dir unser kurzes Video an und antworte zwischendurch.',
    },
    quiz: {
      hooks: ['Kennst du uns?', 'Blitzquiz', 'Das Stammgast-Quiz'],
      instructions: 'Beantworte ein paar Fragen über uns.',
    },
    survey: {
      hooks: ['Deine Meinung zählt', 'Hilf uns, besser zu werden', 'Sag uns, was du denkst'],
      instructions: 'Beantworte drei kurze Fragen und der Coupon gehört dir.',
    },
    social: {
      hooks: ['Knack den Code', 'Der Geheimcode', 'Finde unseren Code'],
      instructions: 'Finde unseren Geheimcode und gib ihn ein. Du hast drei Versuche.',
    },
    market: {
      hooks: ['Schau dich um', 'Stöbern und gewinnen', 'Unsere Lieblinge'],
      instructions: 'Öffne ein paar Artikel aus unserem Katalog und der Coupon gehört dir.',
    },
    puzzle: {
      hooks: ['Setz das Bild zusammen', 'Neun Teile bis zum Ziel', 'Puzzeln und gewinnen'],
      instructions: 'Setz das Bild zusammen, bevor die Zeit um ist.',
    },
  },
  title: (hook, reward) => `${hook} – ${reward}`,
  percentOffPurchase: (percent) => `${percent} % auf deinen Einkauf`,
  percentOffItem: (percent, item) => `${percent} % auf ${item}`,
  freeItem: (item) => `${item} gratis`,
  usualPrice: (brand, item, price) => `Bei ${brand} kostet „${item}“ sonst ${price}.`,
  validAt: (brand) => `Zeig deinen Coupon bei ${brand}.`,
  secretCodeHint: 'Du findest den Code in unserem neuesten Post oder an der Theke.',
  categoryNames: {
    restaurant: 'Restaurant',
    cafe: 'Café',
    boutique: 'Boutique',
    beauty: 'Schönheitssalon',
    retail: 'Einzelhandel',
  },
  quiz: {
    price: (store, item) => `Was kostet „${item}“ bei ${store}?`,
    section: (item) => `In welcher Kategorie unseres Katalogs steht „${item}“?`,
    cheapest: (store) => `Was davon ist bei ${store} am günstigsten?`,
    opening: (store) => `Wann öffnet ${store} montags?`,
    storeCount: (brand) => `Wie viele Filialen hat ${brand} auf Perkade?`,
    category: (brand) => `Was für ein Geschäft ist ${brand}?`,
  },
  survey: {
    rating: (brand) => `Wie gefällt dir ${brand}?`,
    favourite: 'Worauf hast du am meisten Lust?',
    frequency: {
      text: 'Wie oft besuchst du uns?',
      choices: ['Jede Woche', 'Jeden Monat', 'Ab und zu', 'Noch nie'],
    },
    byCategory: {
      restaurant: {
        text: 'Wann gehst du am liebsten essen?',
        choices: ['Mittags', 'Abends', 'Am Wochenende'],
      },
      cafe: { text: 'Wann machst du meistens Kaffeepause?', choices: ['Morgens', 'Nachmittags', 'Abends'] },
      boutique: {
        text: 'Was zählt für dich bei Kleidung am meisten?',
        choices: ['Stil', 'Qualität', 'Preis'],
      },
      beauty: {
        text: 'Wann passt dir ein Termin am besten?',
        choices: ['Werktags am Vormittag', 'Nach der Arbeit', 'Am Wochenende'],
      },
      retail: {
        text: 'Was ist dir beim Einkaufen am wichtigsten?',
        choices: ['Niedrige Preise', 'Große Auswahl', 'Eine schnelle Kasse'],
      },
    },
  },
  explanation: ({ plays, percent, wins, redemptions, cost }) =>
    `Bei ${percent} % Gewinnchance erwarten wir etwa ${plays} Spiele (Gewinne:\u00a0${wins}, Einlösungen:\u00a0${redemptions}, Gebühren:\u00a0${cost}).`,
};
