import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Renders sheets above children. Android has no modal view, so it hides children from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

export function useRegisterOpenSheet(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    setOpenSheetCount((sheetCount) => sheetCount + 1);
    return () => setOpenSheetCount((sheetCount) => sheetCount - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
