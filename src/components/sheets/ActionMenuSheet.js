import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { SheetRow } from './SheetRow';

/** Runs the chosen action after the sheet has closed, so the action can open a dialog or a share sheet. */
export function ActionMenuSheet({ actions, onClose, ...sheetProps }) {
  const chosenAction = useRef(null);

  function chooseAction(action) {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet scrollable={false} onClose={onClose} onDismissed={runChosenAction} {...sheetProps}>
      <ScrollView>
        {actions.map((action) => (
          <SheetRow
            key={action.label}
            label={action.label}
            icon={action.icon}
            description={action.disabledReason}
            disabled={Boolean(action.disabledReason)}
            tone={action.destructive ? 'danger' : 'text'}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
