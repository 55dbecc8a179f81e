import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Icon, IconText } from '../../../components';

/** A name from the file with the owner's `answer`, `{ icon, text, tone }`, or a prompt to give one. */
export function AnswerRow({ title, detail, answer, onPress }) {
  const { t } = useTranslation('imports');
  const { icon, text, tone } = answer ?? { icon: 'help-circle', text: t('unanswered'), tone: 'action' };
  return (
    <Card padding="compact" onPress={onPress} className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="mutedText" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
        <IconText icon={icon} tone={tone} className="mt-1">
          {text}
        </IconText>
      </View>
      <Icon name="chevron-forward" size={18} tone="mutedText" />
    </Card>
  );
}

export const describeMatch = (text) => ({ icon: 'checkmark-circle', text, tone: 'confirmed' });
export const describeOmission = (text) => ({ icon: 'remove-circle-outline', text, tone: 'mutedText' });
