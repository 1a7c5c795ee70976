import {
  createContext,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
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
  onChange: (snapIndex: number) => void;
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

/** Shows its children from `present` to `dismiss`. As in the library, `dismiss` needs a layout. */
export function BottomSheetModal({
  ref,
  onChange,
  onDismiss,
  children,
}: BottomSheetModalProps): null {
  const id = useId();
  const setContentById = use(SetContentContext);
  const [isPresented, setIsPresented] = useState(false);
  const hasLayoutRef = useRef(false);

  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      requestAnimationFrame(() => {
        hasLayoutRef.current = true;
        onChange(0);
      });
    },
    dismiss() {
      if (hasLayoutRef.current) {
        hasLayoutRef.current = false;
        setIsPresented(false);
        onDismiss();
      }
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
