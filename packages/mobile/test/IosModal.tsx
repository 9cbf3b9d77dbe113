// Replaces Modal in tests, and throws where iOS would silently present nothing:
// beside an open modal, or in the commit that removes one.
import {
  createContext,
  createElement,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react';

const AncestorCountContext = createContext(0);
const presentedIds = new Set<string>();

export function IosModal({ visible = true, onDismiss, ...props }) {
  const id = useId();
  const ancestorCount = use(AncestorCountContext);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useLayoutEffect(() => {
    if (visible && presentedIds.size !== ancestorCount) {
      throw new Error(
        `A modal with ${ancestorCount} modal ancestors opened while ${presentedIds.size} were presented. Close the other with useModalDismissal first.`
      );
    }
  }, [visible, ancestorCount]);

  // A passive cleanup runs after the layout effects of the same commit.
  useEffect(() => {
    if (!visible) {
      reportDismissal();
      return;
    }
    presentedIds.add(id);
    return () => void presentedIds.delete(id);
  }, [visible, id]);

  return visible ? (
    <AncestorCountContext value={ancestorCount + 1}>
      {createElement('Modal', props)}
    </AncestorCountContext>
  ) : null;
}
