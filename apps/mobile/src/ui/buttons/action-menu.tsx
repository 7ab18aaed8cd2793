import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import type { IconSource } from '../content/icon.tsx';
import { useFeedback } from '../feedback/use-feedback.ts';
import { Sheet } from '../screens/sheet.tsx';
import { Button } from './button.tsx';
import { IconButton } from './icon-button.tsx';
import type { LabelledAction } from './text-button.tsx';

export interface MenuAction extends LabelledAction {
  icon: IconSource;
  /** Marks the action as destructive. This confirmation is shown before it runs. */
  confirmation?: string;
}

/** A button that opens a sheet of actions. It renders nothing if there are none. */
export function ActionMenu({
  title,
  icon = Ellipsis,
  actions,
}: {
  title: string;
  icon?: IconSource;
  actions: MenuAction[];
}): ReactNode {
  const { confirmAction, showError } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);

  async function selectAction({ label, confirmation, onPress }: MenuAction): Promise<void> {
    if (
      confirmation !== undefined &&
      !(await confirmAction({ title: confirmation, confirmLabel: label }))
    ) {
      return;
    }
    setIsOpen(false);
    await Promise.resolve(onPress()).catch(showError);
  }

  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon={icon} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              icon={action.icon}
              variant={action.confirmation === undefined ? 'secondary' : 'danger'}
              onPress={() => selectAction(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
