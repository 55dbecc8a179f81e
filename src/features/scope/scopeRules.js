export const ALL_PROPERTIES = 'all';

/** The scopes that a member can choose, given the ids of the active properties that they can access. */
export function listScopes(role, propertyIds) {
  return role === 'owner' || propertyIds.length > 1 ? [ALL_PROPERTIES, ...propertyIds] : propertyIds;
}

/** The stored scope while it is still available; otherwise the only property, or all of them. */
export function resolveScope(role, propertyIds, storedScope) {
  if (listScopes(role, propertyIds).includes(storedScope)) return storedScope;
  return propertyIds.length === 1 ? propertyIds[0] : ALL_PROPERTIES;
}
