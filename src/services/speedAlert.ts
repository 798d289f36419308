/** The speed warning's vibration and voice. */
import { speak } from 'expo-speech';
import { Vibration } from 'react-native';

const VIBRATION_MS = 400;

export function vibrateOnce(): void {
  Vibration.vibrate(VIBRATION_MS);
}

export function sayAloud(text: string, language: string): void {
  // With a session of its own, iOS lowers other audio for the voice. The app's own would stop the music.
  speak(text, { language, useApplicationAudioSession: false });
}
