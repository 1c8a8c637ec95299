import { Caveat_600SemiBold } from "@expo-google-fonts/caveat/600SemiBold";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_600SemiBold } from "@expo-google-fonts/nunito-sans/600SemiBold";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";

import { FONTS } from "./tokens";

export const FONT_ASSETS = {
  [FONTS.serif]: Fraunces_600SemiBold,
  [FONTS.regular]: NunitoSans_400Regular,
  [FONTS.semibold]: NunitoSans_600SemiBold,
  [FONTS.bold]: NunitoSans_700Bold,
  [FONTS.handwriting]: Caveat_600SemiBold,
};
