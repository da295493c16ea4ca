import Feather from "@expo/vector-icons/Feather";
import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";

export const fontAssets = {
  ...Feather.font,
  DMMono_500Medium,
  Fraunces_400Regular,
  Fraunces_400Regular_Italic,
  Fraunces_600SemiBold,
};
