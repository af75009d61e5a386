import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { ApiError } from "../../../api/ApiError";
import { useServices } from "../../../services";
import { postPushToken } from "../api/pushApi";

const WITHOUT_RELAY = { isRelayEnabled: false };

/**
 * Registers the phone at launch, on returning to the foreground and on reconnecting, because the
 * token and the permission can change. Returns the latest { isRelayEnabled }, or null before one.
 */
export function usePushRegistration() {
  const { pushGateway } = useServices();
  const [registration, setRegistration] = useState(null);

  useEffect(() => {
    let isMounted = true;

    // The previous registration holds. With none, the phone schedules its own reminders.
    const handleUnreachableServer = () => setRegistration((previous) => previous ?? WITHOUT_RELAY);

    async function registerDevice() {
      if (!focusManager.isFocused()) return;
      if (!onlineManager.isOnline()) {
        handleUnreachableServer();
        return;
      }
      const token = await pushGateway.register();
      if (!isMounted) return;
      try {
        const response = token && (await postPushToken({ token, platform: pushGateway.platform }));
        setRegistration({ isRelayEnabled: Boolean(response?.isRelayEnabled) });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        handleUnreachableServer();
      }
    }

    registerDevice();
    const unsubscribeFromFocus = focusManager.subscribe(registerDevice);
    const unsubscribeFromConnection = onlineManager.subscribe(registerDevice);
    return () => {
      isMounted = false;
      unsubscribeFromFocus();
      unsubscribeFromConnection();
    };
  }, [pushGateway]);

  return registration;
}
