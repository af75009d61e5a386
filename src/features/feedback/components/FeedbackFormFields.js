import { StyleSheet } from "react-native";

import { TextField } from "../../../components";
import { createRequiredTextRules, LONG_TEXT_RULES } from "../../../helpers/formRules";
import { ColleagueField } from "../../colleagues";
import { TargetField } from "./TargetField";

const TEXT_RULES = { ...createRequiredTextRules("Write your feedback"), ...LONG_TEXT_RULES };

export function FeedbackFormFields() {
  return (
    <>
      <ColleagueField
        name="toId"
        label="To"
        placeholder="Choose a person"
        rules={{ required: "Choose who this is for" }}
      />
      <TargetField />
      <TextField
        name="text"
        label="Feedback"
        placeholder="What went well, and what could be better?"
        hint="Only this person and your company's admins can read it."
        multiline
        rules={TEXT_RULES}
        style={styles.textInput}
      />
    </>
  );
}

const styles = StyleSheet.create({
  textInput: { minHeight: 160 },
});
