import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { OptionSheet } from '../sheets/OptionSheet';
import { PickerField } from './PickerField';

export function SelectField({
  label,
  options,
  value,
  onChange,
  searchable,
  emptyMessage,
  className = '',
  ...fieldProps
}) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <View className={className}>
      <PickerField label={label} text={selectedOption?.label} onPress={sheet.open} {...fieldProps} />
      <OptionSheet
        visible={sheet.isOpen}
        title={label}
        options={options}
        value={value}
        searchable={searchable}
        emptyMessage={emptyMessage}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </View>
  );
}
