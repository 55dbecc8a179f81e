import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, FieldFrame, Icon } from '../../components';

const LAYOUT_ICONS = { whole: 'home-outline', numbered: 'keypad-outline', named: 'bed-outline' };

/** One tile for each of `layouts`, bound to a unit plan's `layout`. */
export function LayoutField({ form, layouts }) {
  const { t } = useTranslation('properties');
  const { field } = useController({ control: form.control, name: 'layout' });

  function renderTile(layout) {
    const isSelected = layout === field.value;
    const colorClasses = isSelected ? 'border-action bg-brandTint' : 'border-border bg-surface';
    return (
      <Pressable
        key={layout}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(layout)}
        className={`flex-1 items-center gap-1.5 rounded-row border px-1 py-3 active:opacity-70 ${colorClasses}`}
      >
        <Icon name={LAYOUT_ICONS[layout]} size={24} tone={isSelected ? 'action' : 'mutedText'} />
        <AppText variant="caption" weight="semibold" tone={isSelected ? 'action' : 'text'} align="center">
          {t(`layout.${layout}.label`)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <FieldFrame label={t('layout.label')} hint={t(`layout.${field.value}.hint`)}>
      <View role="radiogroup" aria-label={t('layout.label')} className="flex-row gap-2">
        {layouts.map(renderTile)}
      </View>
    </FieldFrame>
  );
}
