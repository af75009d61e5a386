import { ListRow, SwitchRow } from "../../../components";
import { useBiometricSetting } from "../hooks/useBiometricSetting";

export function BiometricToggleRow() {
  const { support, isEnabled, setEnabled } = useBiometricSetting();
  if (!support) return null;
  if (!support.isAvailable && !isEnabled) {
    return (
      <ListRow
        icon={support.icon}
        tone="neutral"
        title={support.title}
        subtitle={
          support.method === "other"
            ? "Not available on this phone"
            : "Set it up in your phone's Settings first"
        }
      />
    );
  }
  return (
    <SwitchRow
      icon={support.icon}
      label={support.title}
      hint="Ask for it when Benchline starts"
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
