import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import type { IconDefinition } from './Icon';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
  icon: IconDefinition;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

/** Closes itself, then runs the chosen action. Render it only while it is open. */
export function ActionSheet({ title, actions, onClose }: Props): ReactNode {
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);

  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  // iOS cannot present the action's modal until it has dismissed this one. Only iOS reports that.
  const chooseAction = Platform.OS === 'ios' ? setChosenAction : runAction;

  return (
    <BottomSheet
      title={title}
      isVisible={chosenAction === null}
      onDismiss={() => chosenAction && runAction(chosenAction)}
      onClose={onClose}
    >
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
