import type { Phrases } from './phrases.js';

export const englishPhrases: Phrases = {
  formats: {
    fortune: {
      hooks: ['Spin to win', 'Give it a whirl', 'Today’s lucky spin'],
      instructions: 'Spin the wheel once a day and see where it stops.',
    },
    reveal: {
      hooks: ['Scratch and win', 'What’s under the foil?', 'Your lucky card'],
      instructions: 'Scratch today’s card to see what it hides.',
    },
    tap: {
      hooks: ['Tap to win', 'Fastest fingers', 'Beat the clock'],
      instructions: 'Reach the target before the timer runs out.',
    },
    watch: {
      hooks: ['Watch and win', 'Behind the scenes', 'Press play'],
      instructions: 'Watch our short video and answer along the way.',
    },
    quiz: {
      hooks: ['Know us by heart?', 'Quick quiz', 'Prove you’re a regular'],
      instructions: 'Answer a few questions about us.',
    },
    survey: {
      hooks: ['Have your say', 'Help us improve', 'Tell us what you think'],
      instructions: 'Answer three quick questions and the coupon is yours.',
    },
    social: {
      hooks: ['Crack the code', 'Say the secret word', 'Find our secret code'],
      instructions: 'Find our secret code and type it in. You have three tries.',
    },
    market: {
      hooks: ['Take a look around', 'Browse and win', 'Meet our favourites'],
      instructions: 'Open a few items in our catalogue and the coupon is yours.',
    },
    puzzle: {
      hooks: ['Piece it together', 'Nine tiles to go', 'Solve and win'],
      instructions: 'Put the picture back together before time is up.',
    },
  },
  title: (hook, reward) => `${hook} – ${reward}`,
  percentOffPurchase: (percent) => `${percent}% off your purchase`,
  percentOffItem: (percent, item) => `${percent}% off ${item}`,
  freeItem: (item) => `${item} on us`,
  usualPrice: (brand, item, price) => `At ${brand}, ${item} usually costs ${price}.`,
  validAt: (brand) => `Show your coupon at ${brand}.`,
  secretCodeHint: 'Look for the code in our latest post or at the counter.',
  categoryNames: {
    restaurant: 'Restaurant',
    cafe: 'Cafe',
    boutique: 'Boutique',
    beauty: 'Beauty salon',
    retail: 'Shop',
  },
  quiz: {
    price: (store, item) => `How much is “${item}” at ${store}?`,
    section: (item) => `In which section of our catalogue is “${item}”?`,
    cheapest: (store) => `Which of these costs the least at ${store}?`,
    opening: (store) => `What time does ${store} open on Mondays?`,
    storeCount: (brand) => `How many stores does ${brand} have on Perkade?`,
    category: (brand) => `What kind of place is ${brand}?`,
  },
  survey: {
    rating: (brand) => `How would you rate ${brand}?`,
    favourite: 'Which of these tempts you most?',
    frequency: {
      text: 'How often do you visit us?',
      choices: ['Every week', 'Every month', 'Now and then', 'Not yet'],
    },
    byCategory: {
      restaurant: { text: 'When do you prefer to eat out?', choices: ['Lunch', 'Dinner', 'At the weekend'] },
      cafe: { text: 'When do you usually stop for a drink?', choices: ['Morning', 'Afternoon', 'Evening'] },
      boutique: { text: 'What matters most when you buy clothes?', choices: ['Style', 'Quality', 'Price'] },
      beauty: {
        text: 'When would you like to book a treatment?',
        choices: ['Weekday mornings', 'After work', 'At the weekend'],
      },
      retail: {
        text: 'What matters most when you shop?',
        choices: ['Low prices', 'A wide choice', 'A quick checkout'],
      },
    },
  },
  explanation: ({ plays, percent, wins, redemptions, cost }) =>
    `With the chance to win at ${percent}%, we expect about ${plays} plays (wins:\u00a0${wins}, redemptions:\u00a0${redemptions}, fees:\u00a0${cost}).`,
};
