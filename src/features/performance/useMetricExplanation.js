import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';

/** `explainMetric(metric, note)` opens `explanationSheet`. `metric` is a key of `performance:metrics`. */
export function useMetricExplanation() {
  const { t } = useTranslation('performance');
  const sheet = useDisclosure();
  // The metric outlives `isOpen`, so the text stays while the sheet slides away.
  const [{ metric, note }, setExplanation] = useState({ metric: 'room_revenue' });

  function explainMetric(nextMetric, nextNote) {
    setExplanation({ metric: nextMetric, note: nextNote });
    sheet.open();
  }

  const explanationSheet = (
    <BottomSheet visible={sheet.isOpen} title={t(`metrics.${metric}.label`)} onClose={sheet.close}>
      <AppText variant="control" tone="secondaryText" className="pb-2">
        {t(`metrics.${metric}.explanation`)}
      </AppText>
      {note ? (
        <AppText variant="secondary" tone="mutedText" className="pb-2">
          {note}
        </AppText>
      ) : null}
    </BottomSheet>
  );
  return { explainMetric, explanationSheet };
}
