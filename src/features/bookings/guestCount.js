import { i18n } from '../../locales/i18n';

/** For example "2 adults, 1 child". */
export function formatGuestCount({ adults, children }) {
  const adultText = i18n.t('adultCount', { count: adults });
  return children > 0 ? `${adultText}, ${i18n.t('childCount', { count: children })}` : adultText;
}
