import { useContext } from "react";

import { SegmentedControl, useToast } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { AppearanceContext } from "./AppearanceProvider";

const OPTIONS = createOptions({ system: "Automatic", light: "Light", dark: "Dark" });

export function AppearanceControl() {
  const { appearance, saveAppearance } = useContext(AppearanceContext);
  const toast = useToast();

  function handleChange(nextAppearance) {
    saveAppearance(nextAppearance).catch(() =>
      toast.showError("Couldn't save this choice on your phone"),
    );
  }

  return <SegmentedControl options={OPTIONS} value={appearance} onChange={handleChange} />;
}
