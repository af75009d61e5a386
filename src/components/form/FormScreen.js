import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE } from "../../assets/theme";
import { Button } from "../controls/Button";
import { Screen, ScreenFooter } from "../layout/Screen";
import { FormScrollView } from "./FormScrollView";
import { SubmitButton } from "./SubmitButton";
import { useDiscardGuard } from "./useDiscardGuard";
import { useFormSubmit } from "./useFormSubmit";

/**
 * A screen for a react-hook-form `form`. `onSubmit(values)` saves and navigates away; an error that
 * it throws is shown in the form. `destructiveAction` ({ label, onPress }) follows the fields.
 */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  destructiveAction,
  children,
  ...headerProps
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isDirty } = useFormState({ control: form.control });
  const runUnguarded = useDiscardGuard(isDirty);
  const submitForm = useFormSubmit(form, (values) => runUnguarded(() => onSubmit(values)));

  return (
    <FormProvider {...form}>
      <Screen onClose={navigation.goBack} {...headerProps}>
        <FormScrollView bottomOffset={footerHeight + MIN_TOUCH_SIZE}>
          {children}
          {destructiveAction && (
            <Button
              variant="danger"
              {...destructiveAction}
              onPress={() => runUnguarded(destructiveAction.onPress)}
            />
          )}
        </FormScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <SubmitButton label={submitLabel} onPress={submitForm} />
          </ScreenFooter>
        </KeyboardStickyView>
      </Screen>
    </FormProvider>
  );
}
