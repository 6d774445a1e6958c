import type { LegalTexts } from '../schemas.js';

export const en: LegalTexts = {
  privacy: {
    title: 'Privacy notice',
    summary:
      'We never sell your data. Brands see only anonymous totals. You can export or delete everything from the app.',
    sections: [
      {
        heading: 'What we keep',
        body: 'Your email, name, handle, language and country, and your home area and age band if you give them. Your plays, survey answers, coupons, transfers, shopping list, store visits, reports and the offers you saw. For partners, also the brand, its stores, catalogue, uploads and invoices. Card numbers never reach us.',
      },
      {
        heading: 'Why we keep it',
        body: 'To provide the service you signed up for: signing you in, ranking offers, issuing and redeeming coupons, and billing partners. We also use it to prevent cheating. Everything is encrypted on its way to us.',
      },
      {
        heading: 'Your location',
        body: 'If you allow it, your position is used to answer a search for nearby offers. Our servers neither store nor log it. You can pick a city instead.',
      },
      {
        heading: 'What others see',
        body: 'Brands see counts, never who you are. Groups of fewer than 10 people are hidden. Staff at the counter see the reward, not you. When a coupon is transferred, sender and recipient see each other’s name and handle.',
      },
      {
        heading: 'Who helps us',
        body: 'Our hosting, email and notification providers handle data only on our instructions. Apple is involved if you sign in with Apple, and a payment provider if you add a card as a partner.',
      },
      {
        heading: 'How long we keep it',
        body: 'Until you delete your account. Redemptions, transfers and invoices then remain without any link to you. A keyed fingerprint of your email stays for 24 hours after your last play, so that the daily limit holds, and is then removed.',
      },
      {
        heading: 'Your rights',
        body: 'In Profile you can correct your details, export your data and delete your account. You can also object to a use of your data by writing to us, or complain to your data protection authority.',
      },
    ],
  },
  rules: {
    title: 'Contest rules',
    summary: 'Playing is free. No purchase is needed, and buying does not improve your chances.',
    sections: [
      {
        heading: 'Who can play',
        body: 'Anyone aged 18 or over with one Perkade account, wherever such games are lawful. You can play each offer once every 24 hours.',
      },
      {
        heading: 'Who runs each offer',
        body: 'The brand named on an offer is its promoter and funds its rewards. Apple and Google are not sponsors and are not involved in any way.',
      },
      {
        heading: 'How you win',
        body: 'Each offer shows its task, odds, remaining stock, dates and stores before you play. Our server decides the result: you complete the task in time, the draw is made at the stated odds, and a coupon must be left.',
      },
      {
        heading: 'Your coupon',
        body: 'A coupon arrives in your Wallet at once. It can be used once, at the listed stores, before it expires, on the terms shown. It has no cash value. It stays valid if the offer ends, unless the brand closes its account.',
      },
      {
        heading: 'Giving a coupon away',
        body: 'An active coupon can be transferred once to another member. It keeps its expiry date and gets a new code. Coupons may not be sold.',
      },
      {
        heading: 'Fair play',
        body: 'Automated play and multiple accounts are not allowed. Offers that mislead, offend or break the law are taken down. You can report an offer or hide its brand from the offer’s page.',
      },
    ],
  },
  deletion: {
    title: 'Delete your account',
    summary: 'You can delete your Perkade account and its data at any time, from inside the app.',
    sections: [
      {
        heading: 'In the app',
        body: 'Open Profile, choose Delete account and confirm twice. Deletion is immediate and cannot be undone. To keep a copy, choose Export my data first.',
      },
      {
        heading: 'Without the app',
        body: 'Write to the contact below from your account’s email address, and we will delete the account for you.',
      },
      {
        heading: 'What is removed',
        body: 'Your profile, plays, shopping list, visits, uploads and unused coupons. Coupons you gave away stay valid. If you own a brand, its campaigns end, its stores close and its customers’ coupons are voided. Unpaid charges must be settled first.',
      },
      {
        heading: 'What remains',
        body: 'Anonymous counts, redemptions, transfers and invoices, with no link to you. A keyed fingerprint of your email stays for 24 hours after your last play and is then removed.',
      },
    ],
  },
  operatorHeading: 'Operator and contact',
};
