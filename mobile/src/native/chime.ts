import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import chimeSound from '../../assets/sounds/chime.wav';

export function loadChime(): () => Promise<void> {
  const player = createAudioPlayer(chimeSound);
  return async () => {
    // A stall's phone is often silenced or playing music, and the payment must still be heard.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await player.seekTo(0);
    player.play();
  };
}
