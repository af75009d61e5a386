import { useFormContext } from "react-hook-form";
import { Platform } from "react-native";

import { AppText, Row, TextField } from "../../../components";
import { LATITUDE_RULES, LONGITUDE_RULES, splitCoordinatePair } from "../lib/officeForm";
import { CurrentLocationButton } from "./CurrentLocationButton";

const INPUT_PROPS = {
  isFlexible: true,
  autoCorrect: false,
  // The decimal keypads have no minus sign.
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
};

export function CoordinateFields() {
  const { setValue } = useFormContext();

  function setCoordinates(lat, lng) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("lat", lat, options);
    setValue("lng", lng, options);
  }

  function handleLatitudeChange(event) {
    const pair = splitCoordinatePair(event.target.value);
    if (pair) setCoordinates(...pair);
  }

  return (
    <>
      <CurrentLocationButton
        onPosition={({ lat, lng }) => setCoordinates(lat.toFixed(6), lng.toFixed(6))}
      />
      <Row align="flex-start">
        <TextField
          name="lat"
          label="Latitude"
          rules={{ ...LATITUDE_RULES, onChange: handleLatitudeChange }}
          {...INPUT_PROPS}
        />
        <TextField name="lng" label="Longitude" rules={LONGITUDE_RULES} {...INPUT_PROPS} />
      </Row>
      <AppText variant="secondary">
        Not at the office? Copy its coordinates from a maps app and paste them into Latitude.
      </AppText>
    </>
  );
}
