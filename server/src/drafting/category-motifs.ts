import * as icons from '@mdi/js';
import type { Category } from '../http/schemas.js';

interface Motif {
  /** Used when the brand has no coloured logo. */
  hue: number;
  /** SVG paths on a 24 × 24 grid. The first stands for the whole category, so it can be the subject of any reward. */
  iconPaths: string[];
}

export const CATEGORY_MOTIFS: Record<Category, Motif> = {
  cafe: {
    hue: 28,
    iconPaths: [
      icons.mdiCoffee,
      icons.mdiKettleSteam,
      icons.mdiFoodCroissant,
      icons.mdiCupcake,
      icons.mdiCookie,
      icons.mdiTea,
      icons.mdiMuffin,
    ],
  },
  restaurant: {
    hue: 8,
    iconPaths: [
      icons.mdiSilverwareForkKnife,
      icons.mdiPotSteam,
      icons.mdiNoodles,
      icons.mdiFish,
      icons.mdiPizza,
      icons.mdiFruitCitrus,
      icons.mdiLeaf,
    ],
  },
  boutique: {
    hue: 315,
    iconPaths: [
      icons.mdiHanger,
      icons.mdiTshirtCrew,
      icons.mdiPurse,
      icons.mdiShoeHeel,
      icons.mdiSunglasses,
      icons.mdiNecklace,
      icons.mdiHatFedora,
    ],
  },
  beauty: {
    hue: 268,
    iconPaths: [
      icons.mdiLipstick,
      icons.mdiSpa,
      icons.mdiHairDryer,
      icons.mdiContentCut,
      icons.mdiFlower,
      icons.mdiBottleTonic,
      icons.mdiHeart,
    ],
  },
  retail: {
    hue: 180,
    iconPaths: [
      icons.mdiBasket,
      icons.mdiCart,
      icons.mdiGift,
      icons.mdiTag,
      icons.mdiFoodApple,
      icons.mdiBottleSoda,
      icons.mdiStarFourPoints,
    ],
  },
};
