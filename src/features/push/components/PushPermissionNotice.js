import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { Notice } from "../../../components";
import { useServices } from "../../../services";

export function PushPermissionNotice() {
  const { pushGateway } = useServices();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const loadPermission = () => pushGateway.hasPermission().then(setHasPermission);
    loadPermission();
    return focusManager.subscribe(loadPermission);
  }, [pushGateway]);

  if (hasPermission) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Alerts are off"
      message="You won't get interview reminders."
      action={{ label: "Settings", onPress: pushGateway.openSettings }}
    />
  );
}
