import { Linking } from "react-native";

import { Button, useToast } from "../../../components";

export function JoinMeetingButton({ meetingUrl, ...buttonProps }) {
  const toast = useToast();

  async function openMeeting() {
    try {
      await Linking.openURL(meetingUrl);
    } catch {
      toast.showError("Couldn't open the meeting link");
    }
  }

  return <Button label="Join meeting" icon="videocam" onPress={openMeeting} {...buttonProps} />;
}
