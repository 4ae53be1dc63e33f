import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface LeaveGuard {
  open: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Holds Back while there are unsaved changes. Gives the props of the dialog that asks. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  // A save that ends while the question is open leaves nothing to discard.
  useEffect(() => {
    if (held && !unsaved) navigation.dispatch(held);
  }, [held, unsaved, navigation]);
  return {
    open: held !== null,
    onConfirm: () => held && navigation.dispatch(held),
    onClose: () => setHeld(null),
  };
}
