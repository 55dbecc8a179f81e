import { useTranslation } from 'react-i18next';

import { useServices } from '../../app/ServicesContext';
import { displayToast, useConfirm } from '../../components';
import { formatPhone } from '../../utils/phone';

/** `callGuest(phoneNumber)` opens the dialer. Where that fails, `callDialog` shows the number to copy. */
export function useGuestCall() {
  const { t } = useTranslation('session');
  const { clipboard, dialer } = useServices();
  const { confirm, confirmDialog } = useConfirm();

  async function offerCopy(phoneNumber) {
    const isConfirmed = await confirm({
      title: formatPhone(phoneNumber),
      message: t('call.unavailable'),
      confirmLabel: t('call.copy'),
      cancelLabel: t('common:actions.close'),
    });
    if (!isConfirmed) return;
    await clipboard.copy(phoneNumber);
    displayToast({ message: t('call.copied') });
  }

  const callGuest = (phoneNumber) => dialer.dial(phoneNumber).catch(() => offerCopy(phoneNumber));
  return { callGuest, callDialog: confirmDialog };
}
