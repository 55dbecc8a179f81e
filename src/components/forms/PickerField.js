import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';

/** A field-shaped button that opens a picker. It has a leading `icon`, or else a chevron. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  onPress,
  error,
  hint,
  invalid = false,
  disabled = false,
  className,
}) {
  const { t } = useTranslation();
  const shownText = text || (placeholder ?? t('select.placeholder'));
  const boxClasses = getFieldBoxClasses({ isInvalid: invalid || Boolean(error), isDisabled: disabled });

  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <Pressable
        role="button"
        aria-label={label ? `${label}, ${shownText}` : shownText}
        disabled={disabled}
        onPress={() => onPress()}
        className={`${boxClasses} gap-2 px-3 py-2 active:bg-mutedBackground`}
      >
        {icon ? <Icon name={icon} size={18} tone="mutedText" /> : null}
        <AppText
          variant="control"
          tone={text && !disabled ? 'text' : 'mutedText'}
          numberOfLines={2}
          className="flex-1"
        >
          {shownText}
        </AppText>
        {icon || disabled ? null : <Icon name="chevron-down" size={18} tone="mutedText" />}
      </Pressable>
    </FieldFrame>
  );
}
