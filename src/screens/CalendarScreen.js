import { useTranslation } from 'react-i18next';

import { SegmentedControl, TabScreen } from '../components';
import { useBlockSheets } from '../features/blocks/useBlockSheets';
import { MonthView } from '../features/calendar/MonthView';
import { PropertyPrompt } from '../features/calendar/PropertyPrompt';
import { useBlockLink } from '../features/calendar/useBlockLink';
import { useDraftState } from '../features/drafts/draftHooks';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ALL_PROPERTIES } from '../features/scope/scopeRules';
import { ScopeSwitcher } from '../features/scope/ScopeSwitcher';
import { useScope } from '../features/scope/useScope';
import { useToday } from '../features/session/sessionHooks';
import { TimelineView } from '../features/timeline/TimelineView';
import { getMonth } from '../utils/dates';

const VIEWS = ['month', 'timeline'];

export function CalendarScreen() {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { scope, selectScope } = useScope();
  const [view, setView] = useDraftState('view', 'month');
  const [chosenMonth, setChosenMonth] = useDraftState('month', null);
  const { openBlock, openBlockById, openNewBlock, blockSheets } = useBlockSheets();

  useBlockLink(async (blockId) => {
    const block = await openBlockById(blockId);
    if (!block) return;
    setView('month');
    setChosenMonth(getMonth(block.start_date));
    selectScope(block.property_id);
  });

  function renderView() {
    if (view === 'timeline') return <TimelineView key={scope} scope={scope} onOpenBlock={openBlock} />;
    if (scope === ALL_PROPERTIES) return <PropertyPrompt />;
    return (
      <MonthView
        propertyId={scope}
        month={chosenMonth ?? getMonth(today)}
        onChangeMonth={setChosenMonth}
        onOpenBlock={openBlock}
        onOpenNewBlock={openNewBlock}
      />
    );
  }

  return (
    <TabScreen
      title={t('title')}
      headerRight={<ScopeSwitcher />}
      controls={
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <ScopeGate>{renderView()}</ScopeGate>
      {blockSheets}
    </TabScreen>
  );
}
