import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import BigShouldersDisplay_800ExtraBold from '@expo-google-fonts/big-shoulders-display/BigShouldersDisplay_800ExtraBold.ttf';
import { Cairo_500Medium } from '@expo-google-fonts/cairo/500Medium';
import { Cairo_800ExtraBold } from '@expo-google-fonts/cairo/800ExtraBold';
import { Exo2_400Regular } from '@expo-google-fonts/exo-2/400Regular';
import { Exo2_700Bold } from '@expo-google-fonts/exo-2/700Bold';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** The argument of `useFonts`. Each weight is imported by its own path, so no other weight is bundled. */
export const fontAssets = {
  Anton_400Regular,
  BarlowCondensed_600SemiBold,
  BebasNeue_400Regular,
  BigShouldersDisplay_800ExtraBold,
  Cairo_500Medium,
  Cairo_800ExtraBold,
  Exo2_400Regular,
  Exo2_700Bold,
  Oswald_500Medium,
  Oswald_700Bold,
  ...MaterialCommunityIcons.font,
};
