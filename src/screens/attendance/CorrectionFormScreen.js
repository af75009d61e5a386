import { useForm } from "react-hook-form";

import { getServerNow } from "../../api/serverClock";
import { FormScreen, useToast } from "../../components";
import {
  CorrectionFormFields,
  useAttendanceToday,
  useRequestCorrection,
} from "../../features/attendance";
import { useCurrentUser } from "../../features/session";
import { getDateString } from "../../helpers/time";
import { formatTimeZone } from "../../helpers/timeZones";

export function CorrectionFormScreen({ navigation, route }) {
  const { office } = useCurrentUser();
  const toast = useToast();
  const requestCorrection = useRequestCorrection();
  const { data: today } = useAttendanceToday();
  // After midnight, the work date of a night shift is the previous calendar date.
  const currentWorkDate = today?.day.date ?? getDateString(getServerNow(), office?.timeZone);
  const form = useForm({
    defaultValues: {
      kind: route.params?.kind ?? "missed_check_in",
      workDate: route.params?.workDate ?? currentWorkDate,
      checkInTime: null,
      checkOutTime: null,
      reason: "",
    },
  });

  async function handleSubmit(formValues) {
    await requestCorrection(formValues);
    toast.showSuccess("Correction requested");
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Request a correction"
      subtitle={office && `Times are in ${formatTimeZone(office.timeZone)}`}
      form={form}
      submitLabel="Send request"
      onSubmit={handleSubmit}
    >
      <CorrectionFormFields />
    </FormScreen>
  );
}
