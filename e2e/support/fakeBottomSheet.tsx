import {
  createContext,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

interface BottomSheetModalProps extends PropsWithChildren {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss: () => void;
}

type ContentById = Record<string, ReactNode>;

const SetContentContext = createContext<Dispatch<SetStateAction<ContentById>>>(() => {});

/** Renders each presented modal's content outside its screen, as the real provider does. */
export function BottomSheetModalProvider({ children }: PropsWithChildren): ReactNode {
  const [contentById, setContentById] = useState<ContentById>({});

  return (
    <SetContentContext value={setContentById}>
      {children}
      {Object.entries(contentById)
        .filter(([, content]) => content)
        .map(([id, content]) => (
          <View key={id} testID="bottom-sheet">
            {content}
          </View>
        ))}
    </SetContentContext>
  );
}

/** Shows its children between `present` and `dismiss`. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps): null {
  const id = useId();
  const setContentById = use(SetContentContext);
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    setContentById((contentById) => ({ ...contentById, [id]: children }));
    return () => setContentById((contentById) => ({ ...contentById, [id]: null }));
  }, [children, id, isPresented, setContentById]);

  return null;
}
