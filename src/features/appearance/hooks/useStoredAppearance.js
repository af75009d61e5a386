import { useEffect, useState } from "react";

import { useServices } from "../../../services";

const STORAGE_KEY = "appearance";

/** `appearance` is "system", "light" or "dark", and null until storage has been read. */
export function useStoredAppearance() {
  const { storage, system } = useServices();
  const [appearance, setAppearance] = useState(null);

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((storedAppearance) => setAppearance(storedAppearance ?? "system"));
  }, [storage]);

  useEffect(() => {
    if (appearance) system.setColorScheme(appearance === "system" ? null : appearance);
  }, [appearance, system]);

  function saveAppearance(nextAppearance) {
    setAppearance(nextAppearance);
    return storage.setItem(STORAGE_KEY, nextAppearance);
  }

  return { appearance, saveAppearance };
}
