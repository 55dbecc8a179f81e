import { useTranslation } from 'react-i18next';

import { HeaderPill, OptionSheet } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeProperty } from '../properties/propertySummary';
import { ALL_PROPERTIES } from './scopeRules';
import { useScope } from './useScope';

/** The header button that chooses the scope. `onBand` styles it for the orange header. */
export function ScopeSwitcher({ onBand = false }) {
  const { t } = useTranslation('scope');
  const { scope, scopeName, scopes, properties, selectScope } = useScope();
  const sheet = useDisclosure();
  if (properties.length === 0) return null;

  const allPropertiesOption = {
    value: ALL_PROPERTIES,
    label: t('allProperties'),
    description: t('propertyCount', { count: properties.length }),
    icon: 'albums-outline',
  };
  const propertyOptions = properties.map((property) => ({
    value: property.id,
    label: property.name,
    description: describeProperty(property),
    icon: 'business-outline',
  }));

  return (
    <>
      <HeaderPill
        icon="business-outline"
        label={scopeName}
        accessibilityLabel={t('switcherLabel', { name: scopeName })}
        onBand={onBand}
        onPress={scopes.length > 1 ? sheet.open : undefined}
      />
      <OptionSheet
        visible={sheet.isOpen}
        title={t('sheetTitle')}
        options={[allPropertiesOption, ...propertyOptions].filter(({ value }) => scopes.includes(value))}
        value={scope}
        onSelect={selectScope}
        onClose={sheet.close}
      />
    </>
  );
}
