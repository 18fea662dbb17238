import type { AltAz } from '@/astro/vector';

export const AR_MESSAGES = {
  'no-sensors': 'No motion sensors were found. Drag to look around.',
  'no-compass': 'No compass was found. Tilting works; drag sideways to set the direction.',
  'unreliable-compass':
    'The compass needs calibrating. Move away from metal and magnets, then wave the phone in a figure of eight.',
  denied: 'Camera access is denied, so AR has no live picture.',
  failed: 'The camera could not start, so AR has no live picture.',
  night: 'The camera is off in night mode, to protect your night vision.',
};

const turnText = (deg: number, positive: string, negative: string): string[] =>
  Math.abs(deg) < 0.05 ? [] : [`${Math.abs(deg).toFixed(1)}° ${deg > 0 ? positive : negative}`];

/** How far the user has moved the drawn sky, which is opposite to the view's turn. Null if none. */
export function alignmentText({ azDeg, altDeg }: AltAz): string | null {
  const turns = [...turnText(azDeg, 'left', 'right'), ...turnText(altDeg, 'down', 'up')];
  return turns.length > 0 ? `Sky moved ${turns.join(', ')}` : null;
}
