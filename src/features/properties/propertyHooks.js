import { usePropertiesQuery } from '../scope/scopeApi';

/** Refetches on mount: a new booking changes `has_bookings` and `in_service_from` but not the `Property` tag. */
export function useRefreshedPropertiesQuery() {
  return usePropertiesQuery({ refetchOnMountOrArgChange: true });
}

export function useProperty(propertyId) {
  const query = useRefreshedPropertiesQuery();
  return { query, property: query.currentData?.find(({ id }) => id === propertyId) };
}
