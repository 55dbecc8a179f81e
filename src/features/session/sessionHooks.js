import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { formatMoney } from '../../utils/money';
import { selectMembership, selectUser } from './sessionSlice';

/** @typedef {import('../../api/baseApi').Schemas} Schemas */

/** @returns {Schemas['Profile']} */
export function useUser() {
  return useSelector(selectUser);
}

/** @returns {Schemas['Membership']} */
export function useMembership() {
  return useSelector(selectMembership);
}

/** @returns {Schemas['OrgResponse']} */
export function useOrganisation() {
  return useMembership().org;
}

export function useIsOwner() {
  return useMembership().role === 'owner';
}

/** The organisation's current date, YYYY-MM-DD, as the server last reported it. */
export function useToday() {
  return useOrganisation().today;
}

/** Returns `formatMoney` bound to the organisation's currency: `(amount, options?) => text`. */
export function useMoneyFormatter() {
  const organisation = useOrganisation();
  return useCallback((amount, options) => formatMoney(amount, organisation, options), [organisation]);
}
