import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { MessageSheet } from "../../../components";
import { useSessionState } from "../../session";
import { useBiometricSetting } from "../hooks/useBiometricSetting";
import { declineOffer, loadIsOfferDeclined } from "../lib/biometricActions";

function OfferSheet({ support, isSaving, onAccept }) {
  const dispatch = useDispatch();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    dispatch(loadIsOfferDeclined()).then((isDeclined) => setIsVisible(!isDeclined));
  }, [dispatch]);
  if (!isVisible) return null;

  function handleClose() {
    setIsVisible(false);
    dispatch(declineOffer());
  }

  return (
    <MessageSheet
      icon={support.icon}
      tone="primary"
      title={`Unlock with ${support.label}`}
      message="Keep your work private without typing your password. You can change this in Profile."
      action={{ label: `Use ${support.label} next time`, isBusy: isSaving, onPress: onAccept }}
      onClose={handleClose}
    />
  );
}

/** Offers biometric unlock after a password sign-in, unless the user has declined it before. */
export function BiometricOffer() {
  const { isPasswordSignIn } = useSessionState();
  const { support, isEnabled, isSaving, setEnabled } = useBiometricSetting();
  if (!isPasswordSignIn || !support?.isAvailable || isEnabled) return null;
  return <OfferSheet support={support} isSaving={isSaving} onAccept={() => setEnabled(true)} />;
}
