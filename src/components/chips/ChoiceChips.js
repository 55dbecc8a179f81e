import { View } from 'react-native';

import { toggleItem } from '../../utils/arrays';
import { FieldFrame } from '../forms/FieldFrame';
import { Chip } from './Chip';

/** One choice among `options`, or with `multiple` an array of choices. */
export function ChoiceChips({ label, options, value, onChange, multiple = false, error, hint, className }) {
  const selectedValues = multiple ? value : [value];

  function selectOption(optionValue) {
    onChange(multiple ? toggleItem(value, optionValue) : optionValue);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            disabled={option.disabled}
            selected={selectedValues.includes(option.value)}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
