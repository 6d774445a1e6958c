import type { Phrases } from './phrases.js';

export const spanishPhrases: Phrases = {
  formats: {
    fortune: {
      hooks: ['Gira y gana', 'Prueba tu suerte', 'La ruleta del día'],
      instructions: 'Gira la ruleta una vez al día y mira dónde se detiene.',
    },
    reveal: {
      hooks: ['Rasca y gana', '¿Qué esconde la tarjeta?', 'Tu tarjeta de la suerte'],
      instructions: 'Rasca la tarjeta de hoy y descubre qué esconde.',
    },
    tap: {
      hooks: ['Toca y gana', 'Dedos veloces', 'Vence al reloj'],
      instructions: 'Llega al objetivo antes de que se acabe el tiempo.',
    },
    watch: {
      hooks: ['Mira y gana', 'Entre bastidores', 'Dale al play'],
      instructions: 'Mira nuestro vídeo y responde sobre la marcha.',
    },
    quiz: {
      hooks: ['¿Nos conoces bien?', 'Quiz exprés', 'El quiz de los habituales'],
      instructions: 'Responde unas preguntas sobre nosotros.',
    },
    survey: {
      hooks: ['Danos tu opinión', 'Ayúdanos a mejorar', 'Tienes la palabra'],
      instructions: 'Responde tres preguntas rápidas y el cupón es tuyo.',
    },
    social: {
      hooks: ['Descifra el código', 'El código secreto', 'Encuentra el código'],
      instructions: 'Encuentra nuestro código secreto y escríbelo. Tienes tres intentos.',
    },
    market: {
      hooks: ['Date una vuelta', 'Explora y gana', 'Nuestros favoritos'],
      instructions: 'Abre unos productos de nuestro catálogo y el cupón es tuyo.',
    },
    puzzle: {
      hooks: ['Recompón la imagen', 'Nueve piezas', 'Resuelve y gana'],
      instructions: 'Recompón la imagen antes de que se acabe el tiempo.',
    },
  },
  title: (hook, reward) => `${hook} · ${reward}`,
  percentOffPurchase: (percent) => `−${percent} % en tu compra`,
  percentOffItem: (percent, item) => `−${percent} % en ${item}`,
  freeItem: (item) => `${item} gratis`,
  usualPrice: (brand, item, price) => `En ${brand}, «${item}» suele costar ${price}.`,
  validAt: (brand) => `Muestra tu cupón en ${brand}.`,
  secretCodeHint: 'Busca el código en nuestra última publicación o en el mostrador.',
  categoryNames: {
    restaurant: 'Restaurante',
    cafe: 'Cafetería',
    boutique: 'Boutique',
    beauty: 'Salón de belleza',
    retail: 'Tienda',
  },
  quiz: {
    price: (store, item) => `¿Cuánto cuesta «${item}» en ${store}?`,
    section: (item) => `¿En qué categoría de nuestro catálogo está «${item}»?`,
    cheapest: (store) => `¿Qué es lo más barato de esta lista en ${store}?`,
    opening: (store) => `¿A qué hora abre ${store} los lunes?`,
    storeCount: (brand) => `¿Cuántas tiendas tiene ${brand} en Perkade?`,
    category: (brand) => `¿Qué tipo de negocio es ${brand}?`,
  },
  survey: {
    rating: (brand) => `¿Qué nota le pones a ${brand}?`,
    favourite: '¿Qué te apetece más?',
    frequency: {
      text: '¿Con qué frecuencia nos visitas?',
      choices: ['Cada semana', 'Cada mes', 'De vez en cuando', 'Todavía no'],
    },
    byCategory: {
      restaurant: {
        text: '¿Cuándo prefieres comer fuera?',
        choices: ['A mediodía', 'Por la noche', 'El fin de semana'],
      },
      cafe: {
        text: '¿Cuándo sueles parar a tomar algo?',
        choices: ['Por la mañana', 'Por la tarde', 'Por la noche'],
      },
      boutique: {
        text: '¿Qué valoras más al comprar ropa?',
        choices: ['El estilo', 'La calidad', 'El precio'],
      },
      beauty: {
        text: '¿Cuándo te gustaría pedir cita?',
        choices: ['Entre semana por la mañana', 'Al salir del trabajo', 'El fin de semana'],
      },
      retail: {
        text: '¿Qué valoras más al hacer la compra?',
        choices: ['Precios bajos', 'Mucha variedad', 'Pagar rápido'],
      },
    },
  },
  explanation: ({ plays, percent, wins, redemptions, cost }) =>
    `Con un ${percent} % de probabilidad de ganar, prevemos unas ${plays} partidas (premios:\u00a0${wins}, canjes:\u00a0${redemptions}, comisiones:\u00a0${cost}).`,
};
