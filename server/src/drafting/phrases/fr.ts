import type { Phrases } from './phrases.js';

export const frenchPhrases: Phrases = {
  formats: {
    fortune: {
      hooks: ['Tournez la roue', 'Tentez votre chance', 'Le tour de roue du jour'],
      instructions: 'Tournez la roue une fois par jour et voyez où elle s’arrête.',
    },
    reveal: {
      hooks: ['Grattez et gagnez', 'Que cache la carte ?', 'Votre carte chance'],
      instructions: 'Grattez la carte du jour pour découvrir ce qu’elle cache.',
    },
    tap: {
      hooks: ['Tapotez et gagnez', 'À vos doigts', 'Battez le chrono'],
      instructions: 'Atteignez l’objectif avant la fin du chrono.',
    },
    watch: {
      hooks: ['Regardez et gagnez', 'Dans nos coulisses', 'Lancez la vidéo'],
      instructions: 'Regardez notre courte vidéo et répondez aux questions.',
    },
    quiz: {
      hooks: ['Vous nous connaissez ?', 'Quiz express', 'Le quiz des habitués'],
      instructions: 'Répondez à quelques questions sur nous.',
    },
    survey: {
      hooks: ['Donnez votre avis', 'Aidez-nous à progresser', 'À vous la parole'],
      instructions: 'Répondez à trois questions et le coupon est à vous.',
    },
    social: {
      hooks: ['Trouvez le code', 'Le code secret', 'Percez notre secret'],
      instructions: 'Trouvez notre code secret et saisissez-le. Vous avez trois essais.',
    },
    market: {
      hooks: ['Faites un tour', 'Explorez et gagnez', 'Nos coups de cœur'],
      instructions: 'Ouvrez quelques articles de notre catalogue et le coupon est à vous.',
    },
    puzzle: {
      hooks: ['Recomposez l’image', 'Neuf pièces à placer', 'Le puzzle gagnant'],
      instructions: 'Reconstituez l’image avant la fin du chrono.',
    },
  },
  title: (hook, reward) => `${hook} · ${reward}`,
  percentOffPurchase: (percent) => `−${percent} % sur votre achat`,
  percentOffItem: (percent, item) => `${item} à −${percent} %`,
  freeItem: (item) => `${item} en cadeau`,
  usualPrice: (brand, item, price) => `Chez ${brand}, « ${item} » coûte habituellement ${price}.`,
  validAt: (brand) => `Présentez votre coupon chez ${brand}.`,
  secretCodeHint: 'Cherchez le code dans notre dernière publication ou au comptoir.',
  categoryNames: {
    restaurant: 'Restaurant',
    cafe: 'Café',
    boutique: 'Boutique',
    beauty: 'Salon de beauté',
    retail: 'Magasin',
  },
  quiz: {
    price: (store, item) => `Combien coûte « ${item} » chez ${store} ?`,
    section: (item) => `Dans quelle catégorie de notre catalogue se trouve « ${item} » ?`,
    cheapest: (store) => `Quel article est le moins cher chez ${store} ?`,
    opening: (store) => `À quelle heure ouvre ${store} le lundi ?`,
    storeCount: (brand) => `Combien de commerces l’enseigne ${brand} compte-t-elle sur Perkade ?`,
    category: (brand) => `Quel type de commerce est ${brand} ?`,
  },
  survey: {
    rating: (brand) => `Quelle note donnez-vous à l’enseigne ${brand} ?`,
    favourite: 'Qu’est-ce qui vous tente le plus ?',
    frequency: {
      text: 'À quelle fréquence venez-vous nous voir ?',
      choices: ['Chaque semaine', 'Chaque mois', 'De temps en temps', 'Pas encore'],
    },
    byCategory: {
      restaurant: {
        text: 'Quand préférez-vous aller au restaurant ?',
        choices: ['Le midi', 'Le soir', 'Le week-end'],
      },
      cafe: { text: 'Quand faites-vous votre pause ?', choices: ['Le matin', 'L’après-midi', 'Le soir'] },
      boutique: {
        text: 'Qu’est-ce qui compte le plus pour un vêtement ?',
        choices: ['Le style', 'La qualité', 'Le prix'],
      },
      beauty: {
        text: 'Quand aimeriez-vous prendre rendez-vous ?',
        choices: ['Le matin en semaine', 'Après le travail', 'Le week-end'],
      },
      retail: {
        text: 'Qu’est-ce qui compte le plus pour vos courses ?',
        choices: ['Les petits prix', 'Le choix', 'Une caisse rapide'],
      },
    },
  },
  explanation: ({ plays, percent, wins, redemptions, cost }) =>
    `Avec ${percent} % de chances de gain, nous prévoyons environ ${plays} parties (gains :\u00a0${wins}, coupons utilisés :\u00a0${redemptions}, frais :\u00a0${cost}).`,
};
