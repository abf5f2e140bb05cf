import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const players = new Map<string | number, AudioPlayer>();

/** From its start, over any music that the tablet is playing. */
export async function playSound(source: string | number): Promise<void> {
  if (players.size === 0) await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  const player = players.get(source) ?? createAudioPlayer(source);
  players.set(source, player);
  await player.seekTo(0);
  player.play();
}
