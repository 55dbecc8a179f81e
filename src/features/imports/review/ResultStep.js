import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenScrollView } from '../../../components';
import { navigateToTab, ROUTES } from '../../../navigation/routes';
import { useToday } from '../../session/sessionHooks';
import { ImportFrame } from '../ImportFrame';
import { countImportedRows } from '../importState';
import { OmittedRowLinks } from './OmittedRows';

export function ResultStep({ flow }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const today = useToday();
  const count = countImportedRows(flow);
  const nextScreen = flow.report.summary.last_check_out > today ? 'calendar' : 'revenue';

  function openNextScreen() {
    if (nextScreen === 'calendar') navigateToTab(navigation, ROUTES.calendar);
    else navigation.replace(ROUTES.revenueHistory);
  }

  const footer = (
    <>
      <Button label={t(`result.${nextScreen}.action`)} onPress={openNextScreen} />
      <Button variant="secondary" label={t('result.importAnother')} onPress={() => flow.resetImport()} />
    </>
  );
  return (
    <ImportFrame footer={footer}>
      <ScreenScrollView>
        <EmptyState
          icon={count > 0 ? 'checkmark' : 'alert'}
          tone={count > 0 ? 'confirmed' : 'pending'}
          title={t('result.title', { count })}
          message={t(count > 0 ? `result.${nextScreen}.message` : 'result.emptyMessage')}
        />
        <OmittedRowLinks report={flow.result} categories={['refused', 'changed']} onOpen={flow.openStep} />
      </ScreenScrollView>
    </ImportFrame>
  );
}
