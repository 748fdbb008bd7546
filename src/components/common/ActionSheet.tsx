import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import type { IconDefinition } from './Icon';
import { ListRow } from './ListRow';

/** iOS refuses to present a modal while it is still dismissing the previous one. */
const IOS_MODAL_DISMISSAL_MS = 150;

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
  function runAction(action: SheetAction): void {
    onClose();
    if (Platform.OS === 'ios') {
      setTimeout(action.onPress, IOS_MODAL_DISMISSAL_MS);
    } else {
      action.onPress();
    }
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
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
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
