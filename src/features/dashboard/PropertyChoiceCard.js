import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow } from '../../components';
import { useScope } from '../scope/useScope';

/** Shown to staff in "All properties", where only owners can read analytics. */
export function PropertyChoiceCard() {
  const { t } = useTranslation('dashboard');
  const { properties, selectScope } = useScope();

  return (
    <Card title={t('chooseProperty.title')}>
      <AppText variant="secondary" tone="mutedText" className="-mt-1 mb-1">
        {t('chooseProperty.message')}
      </AppText>
      {properties.map(({ id, name, locality }) => (
        <ListRow
          key={id}
          icon="business-outline"
          title={name}
          subtitle={locality}
          onPress={() => selectScope(id)}
          className="mt-2"
        />
      ))}
    </Card>
  );
}
