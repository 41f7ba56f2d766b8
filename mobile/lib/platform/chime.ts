import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

let player: AudioPlayer | undefined;

export function playChime(): void {
  // iOS would otherwise end the audio session after the chime, and a call's sound with it.
  const chime = (player ??= createAudioPlayer(require('@/assets/chime.wav'), { keepAudioSessionActive: true }));
  void chime.seekTo(0).then(() => chime.play());
}

export function isSoundBlocked(): boolean {
  return false;
}
