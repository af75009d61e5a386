import { useState } from "react";

import { IconButton } from "../controls/IconButton";
import { TextField } from "./TextField";

export function PasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          size={20}
          color="muted"
          label={isRevealed ? "Hide characters" : "Show characters"}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
