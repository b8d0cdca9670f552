import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// On Android, expo-speech takes the whole text for a language, so it mustn't name a region.
const INDONESIAN = Platform.OS === 'android' ? 'id' : 'id-ID';

export function speak(words: string): void {
  // On iOS the app's own audio session ends with the chime, which would cut the words off.
  Speech.speak(words, { language: INDONESIAN, useApplicationAudioSession: false });
}
