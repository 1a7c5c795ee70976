import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

interface FakeBottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void; close: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** Renders its children between `present` and `dismiss`, as the real modal does. */
export function FakeBottomSheetModal({
  ref,
  onDismiss,
  children,
}: FakeBottomSheetModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => {
    function dismissSheet(): void {
      if (isPresented) {
        setIsPresented(false);
        onDismiss?.();
      }
    }
    return { present: () => setIsPresented(true), dismiss: dismissSheet, close: dismissSheet };
  });

  return isPresented && <View testID="bottom-sheet">{children}</View>;
}
