import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconDisc } from '../Icon';

export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  actionLabel,
  onAction,
  className = '',
  children,
}) {
  return (
    <View className={`grow items-center justify-center px-6 pb-16 pt-8 ${className}`}>
      <IconDisc name={icon} tone={tone} size={72} />
      <AppText role="heading" variant="heading" align="center" className="mt-3.5">
        {title}
      </AppText>
      {message ? (
        <AppText tone="mutedText" align="center" className="mt-1.5 max-w-72">
          {message}
        </AppText>
      ) : null}
      {actionLabel ? <Button label={actionLabel} onPress={onAction} className="mt-5 min-w-40" /> : null}
      {children ? <View className="mt-2 items-center gap-2">{children}</View> : null}
    </View>
  );
}

export function ErrorState({ title, message, onRetry, className }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('errorState.title')}
      message={message ?? t('errorState.message')}
      actionLabel={onRetry && t('actions.retry')}
      onAction={onRetry}
      className={className}
    />
  );
}
