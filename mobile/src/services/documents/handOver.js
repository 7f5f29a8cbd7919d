import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { Share } from 'react-native';
import { shareFile } from '../media';

export const HAND_OVER_LABEL = 'PDF';

// In points. expo-print takes the paper from its options, and on iOS the margins too.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX'];
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function handOverPage(html, name) {
  const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER : A4;
  try {
    // Expo Go on Android may not read the file that expo-print writes.
    const { base64 } = await printToFileAsync({ html, ...paper, margins: MARGINS, base64: true });
    await shareFile({ base64, name: `${name}.pdf`, mimeType: 'application/pdf' });
  } catch (cause) {
    throw new Error("The PDF couldn't be made. Free some space and try again.", { cause });
  }
}

/** Both systems' share sheets offer Copy. */
export const copyText = (message) => Share.share({ message });
