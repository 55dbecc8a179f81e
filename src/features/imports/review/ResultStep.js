import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenScrollView } from '../../../components';
import { navigateToTab, ROUTES } from '../../../navigation/routes';
import { useToday } from '../../session/sessionHooks';
import { ImportFrame } from '../ImportFrame';
import { countImportedRows } from '../importState';
import { useOmittedRows } from './OmittedRows';

export function ResultStep({ flow }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const today = useToday();
  const { links, openList } = useOmittedRows(flow.result, ['refused', 'changed']);
  const count = countImportedRows(flow);
  const nextScreen = flow.report.summary.last_check_out > today ? 'calendar' : 'revenue';
  if (openList) return openList;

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
        {links}
      </ScreenScrollView>
    </ImportFrame>
  );
}
