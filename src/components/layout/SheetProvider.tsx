import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const SetIsCoveredContext = createContext<(isCovered: boolean) => void>(() => undefined);

/** Hosts sheets over `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [isCovered, setIsCovered] = useState(false);
  return (
    <SetIsCoveredContext value={setIsCovered}>
      <BottomSheetModalProvider>
        <View aria-hidden={isCovered} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetIsCoveredContext>
  );
}

/** Hides the screens from screen readers while the caller is mounted. */
export function useCoverScreens() {
  const setIsCovered = use(SetIsCoveredContext);
  useEffect(() => {
    setIsCovered(true);
    return () => setIsCovered(false);
  }, [setIsCovered]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
