import type * as native from './sounds';

const players = new Map<string | number, HTMLAudioElement>();

export const playSound: typeof native.playSound = (source) => {
  const player = players.get(source) ?? new Audio(String(source));
  players.set(source, player);
  player.currentTime = 0;
  return player.play();
};
