import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useMembership } from '../session/sessionHooks';
import { usePropertiesQuery } from './scopeApi';
import { ALL_PROPERTIES, listScopes, resolveScope } from './scopeRules';
import { scopeSelected, selectStoredScope } from './scopeSlice';

/** The selected scope, `all` or a property id, and the active properties that the member can access. */
export function useScope() {
  const { t } = useTranslation('scope');
  const dispatch = useDispatch();
  const { id: membershipId, role, property_ids: assignedPropertyIds } = useMembership();
  const storedScope = useSelector((state) => selectStoredScope(state, membershipId));
  const { currentData: allProperties } = usePropertiesQuery();
  const properties = useMemo(() => allProperties?.filter(({ active }) => active) ?? [], [allProperties]);

  // Until the list arrives the stored scope is assumed, so that a screen's requests need not wait for it.
  const propertyIds = allProperties ? properties.map(({ id }) => id) : assignedPropertyIds;
  const scope = allProperties || !storedScope ? resolveScope(role, propertyIds, storedScope) : storedScope;
  const property = properties.find(({ id }) => id === scope);

  return {
    scope,
    scopeName: property?.name ?? t('allProperties'),
    scopes: listScopes(role, propertyIds),
    property,
    properties,
    canReadAnalytics: role === 'owner' || scope !== ALL_PROPERTIES,
    selectScope: (nextScope) => dispatch(scopeSelected({ membershipId, scope: nextScope })),
  };
}
