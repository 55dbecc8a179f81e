import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Skeleton, SkeletonBlock, StackScreen } from '../../components';
import { QueryView } from '../connectivity/QueryView';

const SKELETON_FIELD_COUNT = 3;

function FormSkeleton() {
  return (
    <Skeleton className="gap-4 p-4">
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="h-4 w-24" />
          <SkeletonBlock className="h-11" />
        </View>
      ))}
    </Skeleton>
  );
}

/**
 * Renders the screen `children(record)` once `query` has supplied `record`. Until then, or after the record
 * is deleted, it renders a screen of its own with `title`.
 */
export function RecordLoader({ title, query, record, skeleton = <FormSkeleton />, children }) {
  const { t } = useTranslation('session');
  const navigation = useNavigation();
  if (record) return children(record);

  return (
    <StackScreen title={title} onBack={navigation.goBack}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            tone="neutral"
            title={t('unavailable')}
            message={t('errors:statuses.404')}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
