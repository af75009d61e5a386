import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const SetOpenSheetCountContext = createContext(() => {});

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration() {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

/** Draws sheets over `children`, and hides `children` from TalkBack while a sheet is open. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        importantForAccessibility={openSheetCount > 0 ? "no-hide-descendants" : "auto"}
        style={styles.content}
      >
        <SetOpenSheetCountContext value={setOpenSheetCount}>{children}</SetOpenSheetCountContext>
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
