import * as icons from '@mdi/js';
import type { Category } from '../../src/http/schemas.js';

/** Name, price in millimes, icon of its picture, description. */
type DemoItem = [string, number, string, string?];

export interface DemoBrand {
  name: string;
  category: Category;
  hue: number;
  logoIconPath: string | null;
  openingHours: [opensAtHour: number, closesAtHour: number];
  stores: { name: string; address: string; lat: number; lng: number }[];
  itemsByCategory: Record<string, DemoItem[]>;
}

/** Invented brands around La Marsa, Tunisia. */
export const DEMO_BRANDS = {
  jasmin: {
    name: 'Café Jasmin',
    category: 'cafe',
    hue: 28,
    logoIconPath: icons.mdiFlower,
    openingHours: [7, 23],
    stores: [
      { name: 'La Marsa', address: '12 Rue des Jasmins, La Marsa', lat: 36.8806, lng: 10.3272 },
      { name: 'Lac 2', address: '4 Rue des Flamants, Les Berges du Lac', lat: 36.8466, lng: 10.2727 },
    ],
    itemsByCategory: {
      Coffee: [
        ['Espresso', 3200, icons.mdiCoffee, 'A short shot of our house roast'],
        ['Cappuccino', 6000, icons.mdiCoffee, 'Double espresso under velvet foam'],
        ['Iced latte', 7500, icons.mdiCup, 'Cold milk, espresso and orange blossom'],
        ['Turkish coffee', 4200, icons.mdiKettle, 'Brewed on sand, with rose water'],
      ],
      'Tea and juice': [
        ['Mint tea with pine nuts', 4800, icons.mdiTea],
        ['Fresh lemonade', 5500, icons.mdiFruitCitrus, 'Whole lemons and crushed almonds'],
      ],
      Pastry: [
        ['Almond croissant', 4500, icons.mdiFoodCroissant, 'Baked every morning'],
        ['Pistachio cake', 8000, icons.mdiCakeVariant],
        ['Date cookie', 2500, icons.mdiCookie],
      ],
    },
  },
  ble: {
    name: 'Maison Blé',
    category: 'cafe',
    hue: 150,
    logoIconPath: icons.mdiBarley,
    openingHours: [6, 20],
    stores: [{ name: 'Marsa Plage', address: '8 Avenue des Moissons, La Marsa', lat: 36.8829, lng: 10.3217 }],
    itemsByCategory: {
      Bakery: [
        ['Almond croissant', 3900, icons.mdiFoodCroissant, 'Twice baked, with frangipane'],
        ['Sourdough baguette', 1800, icons.mdiBaguette],
        ['Country loaf', 6500, icons.mdiBreadSlice],
        ['Blueberry muffin', 4200, icons.mdiMuffin],
      ],
      Drinks: [
        ['Cappuccino', 5200, icons.mdiCoffee],
        ['Espresso', 2800, icons.mdiCoffee],
        ['Fresh lemonade', 6000, icons.mdiFruitCitrus],
      ],
    },
  },
  onyx: {
    name: 'Onyx',
    category: 'beauty',
    hue: 268,
    logoIconPath: null,
    openingHours: [9, 19],
    stores: [{ name: 'Onyx Marsa', address: '21 Rue du Corail, La Marsa', lat: 36.8738, lng: 10.3321 }],
    itemsByCategory: {
      Care: [
        ['Manicure', 45_000, icons.mdiHandBackRight, 'Shape, care and colour'],
        ['Argan facial', 85_000, icons.mdiSpa],
      ],
      Hair: [
        ['Cut and style', 60_000, icons.mdiContentCut],
        ['Blow-dry', 30_000, icons.mdiHairDryer],
      ],
    },
  },
  phare: {
    name: 'Le Phare',
    category: 'restaurant',
    hue: 205,
    logoIconPath: icons.mdiLighthouse,
    openingHours: [12, 2],
    stores: [{ name: 'Corniche', address: '2 Promenade des Embruns, La Marsa', lat: 36.8868, lng: 10.3361 }],
    itemsByCategory: {
      'From the sea': [
        ['Grilled sea bream', 38_000, icons.mdiFish, 'With lemon and capers'],
        ['Seafood spaghetti', 34_000, icons.mdiPasta],
      ],
      'To finish': [
        ['Lemon sorbet', 9000, icons.mdiIceCream],
        ['Cappuccino', 6800, icons.mdiCoffee],
      ],
    },
  },
  zitoun: {
    name: 'Dar Zitoun',
    category: 'restaurant',
    hue: 80,
    logoIconPath: icons.mdiLeaf,
    openingHours: [11, 23],
    stores: [
      { name: 'Sidi Bou Saïd', address: '5 Impasse des Oliviers, Sidi Bou Saïd', lat: 36.8708, lng: 10.3468 },
    ],
    itemsByCategory: {
      Mains: [
        ['Lamb couscous', 32_000, icons.mdiPotSteam, 'With chickpeas and pumpkin'],
        ['Mechouia salad', 12_000, icons.mdiBowlMix],
        ['Brik with egg', 7000, icons.mdiEgg],
      ],
      Drinks: [
        ['Mint tea with pine nuts', 6000, icons.mdiTea],
        ['Cappuccino', 7500, icons.mdiCoffee],
      ],
    },
  },
  lin: {
    name: 'Atelier Lin',
    category: 'boutique',
    hue: 320,
    logoIconPath: null,
    openingHours: [10, 20],
    stores: [{ name: 'Carthage', address: '17 Rue des Tisserands, Carthage', lat: 36.8611, lng: 10.3302 }],
    itemsByCategory: {
      Clothes: [
        ['Linen shirt', 119_000, icons.mdiTshirtCrew, 'Woven and sewn in Mahdia'],
        ['Summer kaftan', 185_000, icons.mdiHanger],
      ],
      Accessories: [
        ['Palm basket bag', 65_000, icons.mdiPurse],
        ['Straw hat', 48_000, icons.mdiHatFedora],
        ['Coral necklace', 140_000, icons.mdiNecklace],
      ],
    },
  },
  panier: {
    name: 'Le Panier Bleu',
    category: 'retail',
    hue: 185,
    logoIconPath: icons.mdiBasket,
    openingHours: [8, 22],
    stores: [{ name: 'Sidi Daoud', address: '40 Route des Vergers, La Marsa', lat: 36.8752, lng: 10.3098 }],
    itemsByCategory: {
      Pantry: [
        ['Olive oil 1 L', 24_500, icons.mdiBottleTonic, 'Extra virgin, first press'],
        ['Deglet Nour dates 500 g', 9800, icons.mdiSack],
        ['Sourdough baguette', 1500, icons.mdiBaguette],
      ],
      Fresh: [
        ['Milk 1 L', 1450, icons.mdiCupWater],
        ['Eggs 12 pack', 5400, icons.mdiEgg],
        ['Goat cheese', 11_200, icons.mdiCheese],
      ],
    },
  },
  kahwa: {
    name: 'Brûlerie Kahwa',
    category: 'cafe',
    hue: 350,
    logoIconPath: icons.mdiCoffeeMaker,
    openingHours: [8, 19],
    stores: [{ name: 'Sidi Dhrif', address: '3 Rue des Moulins, La Marsa', lat: 36.8668, lng: 10.3192 }],
    itemsByCategory: {
      Coffee: [
        ['Espresso', 3500, icons.mdiCoffee, 'Roasted this week'],
        ['House blend beans 250 g', 22_000, icons.mdiSack],
      ],
    },
  },
} satisfies Record<string, DemoBrand>;

export type DemoBrandKey = keyof typeof DEMO_BRANDS;
