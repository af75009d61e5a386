import { createContext, useCallback, useContext, useState } from "react";

import { MessageSheet } from "./MessageSheet";

const ConfirmationContext = createContext(null);

/**
 * Returns requestConfirmation({ icon, title, message, confirmLabel, cancelLabel, isDestructive }),
 * which resolves to true when the user confirms.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <MessageSheet
          icon={request.icon}
          tone={request.isDestructive ? "danger" : "warning"}
          title={request.title}
          message={request.message}
          action={{
            label: request.confirmLabel,
            variant: request.isDestructive ? "danger" : "primary",
            onPress: () => resolveRequest(true),
          }}
          cancelLabel={request.cancelLabel ?? "Cancel"}
          onClose={() => resolveRequest(false)}
        />
      )}
    </ConfirmationContext>
  );
}
