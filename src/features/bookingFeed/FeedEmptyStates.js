import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, SkeletonBlock, SkeletonList, TextLink } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { useWriteDisabledReason } from '../connectivity/connectivityHooks';
import { ALL_PROPERTIES } from '../scope/scopeRules';
import { useScope } from '../scope/useScope';
import { useIsOwner } from '../session/sessionHooks';
import { useHasBookingsQuery } from './bookingFeedApi';

export function FeedSkeleton() {
  return (
    <View className="px-4">
      <SkeletonBlock className="my-3 h-4 w-32" />
      <SkeletonList />
    </View>
  );
}

export function EmptySearch() {
  const { t } = useTranslation('bookingFeed');
  const { scope, scopes, selectScope } = useScope();
  const canWidenScope = scope !== ALL_PROPERTIES && scopes.length > 2;
  return (
    <EmptyState icon="search-outline" title={t('search.emptyTitle')} message={t('search.emptyMessage')}>
      {canWidenScope ? (
        <TextLink label={t('search.allProperties')} onPress={() => selectScope(ALL_PROPERTIES)} />
      ) : null}
    </EmptyState>
  );
}

/** Tells apart a scope without any booking from a `filter` that matches none. */
export function EmptyFeed({ filter }) {
  const { t } = useTranslation('bookingFeed');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const disabledReason = useWriteDisabledReason();
  const { currentData: hasBookings, isLoading } = useHasBookingsQuery(useScope().scope);
  if (isLoading) return <FeedSkeleton />;

  const isScopeEmpty = hasBookings === false;
  const key = `empty.${isScopeEmpty ? 'none' : filter}`;
  return (
    <EmptyState icon="reader-outline" title={t(`${key}.title`)} message={t(`${key}.message`)}>
      <Button
        label={t('addBooking')}
        disabledReason={disabledReason}
        onPress={() => navigation.navigate(ROUTES.bookingEditor)}
        className="mt-3 min-w-40"
      />
      {isScopeEmpty && isOwner ? (
        <TextLink label={t('import')} onPress={() => navigation.navigate(ROUTES.import)} />
      ) : null}
    </EmptyState>
  );
}
