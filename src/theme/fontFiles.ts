import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { FontDisplay } from 'expo-font';

import { FONT_NAMES } from '.';

export const fontFiles = {
  [FONT_NAMES.regular]: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  [FONT_NAMES.medium]: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  [FONT_NAMES.bold]: { uri: Inter_700Bold, display: FontDisplay.SWAP },
  [FONT_NAMES.heavy]: { uri: Inter_800ExtraBold, display: FontDisplay.SWAP },
};
