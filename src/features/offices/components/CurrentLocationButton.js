import { useMutation } from "@tanstack/react-query";

import { Button, useToast } from "../../../components";
import { useServices } from "../../../services";
import { LocationError, LocationErrorSheet, readPosition } from "../../location";

const MAX_ACCURACY_M = 100;

export function CurrentLocationButton({ onPosition }) {
  const { location } = useServices();
  const toast = useToast();

  function handlePosition(position) {
    if (position.accuracyM > 0 && position.accuracyM <= MAX_ACCURACY_M) {
      onPosition(position);
      toast.showSuccess(`Location found, accurate to ${Math.ceil(position.accuracyM)} m`);
    } else {
      toast.showError("Move to open sky and retry");
    }
  }

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => readPosition(location),
    onSuccess: handlePosition,
  });
  return (
    <>
      <Button
        label="Use my current location"
        icon="locate"
        variant="tonal"
        isBusy={isPending}
        onPress={mutate}
      />
      {error instanceof LocationError && (
        <LocationErrorSheet error={error} onRetry={mutate} onClose={reset} />
      )}
    </>
  );
}
