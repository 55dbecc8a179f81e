import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { colors } from '../../styles/colors';
import { fontFamilies, textVariants } from '../../styles/typography';
import { AppText } from '../AppText';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';

const INPUT_STYLE = {
  color: colors.text,
  fontFamily: fontFamilies.regular,
  fontSize: textVariants.control.fontSize,
  // The surrounding box shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** `prefix` is text or an element. Other props, including `ref`, go to the TextInput. */
export function TextField({
  label,
  error,
  hint,
  invalid = false,
  prefix,
  suffix,
  onFocus,
  onBlur,
  className,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const boxClasses = getFieldBoxClasses({
    isInvalid: invalid || Boolean(error),
    isFocused,
    isDisabled: inputProps.editable === false,
  });

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className={`${boxClasses} gap-2 pl-3`}>
        {typeof prefix === 'string' ? (
          <AppText variant="control" tone="mutedText">
            {prefix}
          </AppText>
        ) : (
          prefix
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.action}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={INPUT_STYLE}
          className={`min-w-0 flex-1 py-2.5 pl-0 pr-3 ${inputProps.multiline ? 'max-h-40 min-h-24' : 'min-h-11'}`}
          {...inputProps}
        />
        {suffix}
      </View>
    </FieldFrame>
  );
}
