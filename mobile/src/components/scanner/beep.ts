import { playSound } from '@/platform/sounds';
import hit from '../../../assets/hit.wav';
import miss from '../../../assets/miss.wav';

/** One high note for a hit, two low ones for a miss. A tablet that cannot play them sells all the same. */
export const beep = (outcome: 'hit' | 'miss') => void playSound({ hit, miss }[outcome]).catch(() => {});
