import { createContext, useContext, useMemo, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "../../assets/theme";

const FormLayoutContext = createContext(null);

export function useFormLayout() {
  return useContext(FormLayoutContext);
}

/** Keeps the focused field `bottomOffset` points above the keyboard. */
export function FormScrollView({ bottomOffset, style, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const inputsRef = useRef([]);

  const formLayout = useMemo(
    () => ({
      scrollToView(view) {
        view.measureLayout(contentRef.current, (left, top) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.lg, 0) });
        });
      },
      /** Adds `input` to the return key's order, and returns the function that removes it. */
      registerInput(input) {
        inputsRef.current.push(input);
        return () => {
          inputsRef.current = inputsRef.current.filter((item) => item !== input);
        };
      },
      focusInputAfter(input) {
        const nextInput = inputsRef.current[inputsRef.current.indexOf(input) + 1];
        if (nextInput) nextInput.focus();
        else Keyboard.dismiss();
      },
    }),
    [],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, style]}>
        <FormLayoutContext value={formLayout}>{children}</FormLayoutContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
