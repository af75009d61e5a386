import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { ApiError } from "../../../api/ApiError";
import { useServices } from "../../../services";
import { postPushToken } from "../api/pushApi";

/**
 * Registers the phone at launch, on returning to the foreground and on reconnecting, because the
 * token and the permission can change. Returns the latest { isRelayEnabled }, or null before one.
 */
export function usePushRegistration() {
  const { pushGateway } = useServices();
  const [registration, setRegistration] = useState(null);

  useEffect(() => {
    let isMounted = true;

    async function registerDevice() {
      if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
      const token = await pushGateway.register();
      if (!isMounted) return;
      try {
        const response = token && (await postPushToken({ token, platform: pushGateway.platform }));
        setRegistration({ isRelayEnabled: Boolean(response?.isRelayEnabled) });
      } catch (error) {
        // The previous registration holds until the next attempt.
        if (!(error instanceof ApiError)) throw error;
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
