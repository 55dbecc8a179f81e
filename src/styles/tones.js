import { colors } from './colors';

export const BOOKING_STATUS_TONES = {
  pending: 'pending',
  confirmed: 'confirmed',
  in_house: 'inHouse',
  completed: 'completed',
  cancelled: 'neutral',
};

/** @param {'brand'|'pending'|'confirmed'|'inHouse'|'completed'|'neutral'|'error'} tone */
export function getToneColors(tone) {
  // The brand colour has too little contrast on its own tint.
  const foreground = tone === 'brand' ? colors.action : colors[tone];
  return { foreground, background: colors[`${tone}Tint`] };
}
