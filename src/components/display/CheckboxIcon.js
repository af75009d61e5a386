import { Icon } from "./Icon";

export function CheckboxIcon({ isChecked }) {
  return (
    <Icon
      name={isChecked ? "checkmark-circle" : "ellipse-outline"}
      size={26}
      color={isChecked ? "accent" : "muted"}
    />
  );
}
