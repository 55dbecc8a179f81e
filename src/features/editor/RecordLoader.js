import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, SkeletonForm, StackScreen } from '../../components';
import { QueryView } from '../connectivity/QueryView';

/**
 * Renders the screen `children(record)` once `query` has supplied `record`. Until then, or after the record
 * is deleted, it renders a screen of its own with `title`.
 */
export function RecordLoader({
  title,
  query,
  record,
  skeleton = <SkeletonForm className="p-4" />,
  children,
}) {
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
