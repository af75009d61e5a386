import { Linking } from "react-native";

import { IconButton, useToast } from "../../../components";
import { buildEmailUrl, buildPhoneUrl } from "../lib/contactUrls";

export function CandidateContactButtons({ candidate: { phone, email } }) {
  const toast = useToast();
  const openUrl = (url, failureMessage) =>
    Linking.openURL(url).catch(() => toast.showError(failureMessage));
  return (
    <>
      {Boolean(phone) && (
        <IconButton
          icon="call-outline"
          size={22}
          label={`Call ${phone}`}
          onPress={() => openUrl(buildPhoneUrl(phone), "The call wasn't started")}
        />
      )}
      {Boolean(email) && (
        <IconButton
          icon="mail-outline"
          label={`Email ${email}`}
          onPress={() => openUrl(buildEmailUrl(email), "No mail app is set up on this phone")}
        />
      )}
    </>
  );
}
