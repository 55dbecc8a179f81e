import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, placeholder, ...fieldProps }) {
  const { t } = useTranslation();
  const label = placeholder ?? t('search.placeholder');
  const clearButton = (
    <IconButton icon="close" variant="plain" label={t('search.clear')} onPress={() => onChangeText('')} />
  );

  return (
    <TextField
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      prefix={<Icon name="search-outline" size={18} tone="mutedText" />}
      suffix={value ? clearButton : null}
      {...fieldProps}
    />
  );
}
