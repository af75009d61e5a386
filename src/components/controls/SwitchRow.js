import { Switch } from "react-native";

import { useTheme } from "../../assets/theme";
import { ListRow } from "../layout/ListRow";

export function SwitchRow({ label, hint, icon, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.switchTrack, true: colors.primary }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
