import Plus from 'lucide-react-native/icons/plus';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Fab } from '../../ui/Fab';
import { useIsReadOnly } from '../org/trial';

interface CreateAction {
  label: string;
  onPress: () => void;
}

const CreateActionContext = createContext<
  (CreateAction & { setHasInlineButton: (hasInlineButton: boolean) => void }) | undefined
>(undefined);

interface CreateActionHostProps extends CreateAction {
  /** False when the member's role or the current filter creates nothing. */
  isAvailable?: boolean;
  children: ReactNode;
}

/**
 * Shows the create action of the list in `children` once: as a floating button, unless an empty state renders a
 * CreateButton. The upgrade notice replaces the floating button once the trial has ended.
 */
export function CreateActionHost({ label, onPress, isAvailable = true, children }: CreateActionHostProps) {
  const isReadOnly = useIsReadOnly();
  const [hasInlineButton, setHasInlineButton] = useState(false);
  return (
    <CreateActionContext value={{ label, onPress, setHasInlineButton }}>
      {children}
      {isAvailable && !isReadOnly && !hasInlineButton && <Fab label={label} onPress={onPress} />}
    </CreateActionContext>
  );
}

/** The action of the enclosing CreateActionHost, as the labelled button of an empty state. */
export function CreateButton() {
  const action = use(CreateActionContext);
  if (!action) throw new Error('CreateButton needs a CreateActionHost');
  const { label, onPress, setHasInlineButton } = action;

  useLayoutEffect(() => {
    setHasInlineButton(true);
    return () => setHasInlineButton(false);
  }, [setHasInlineButton]);

  return <Button label={label} icon={Plus} disabled={useIsReadOnly()} onPress={onPress} />;
}
