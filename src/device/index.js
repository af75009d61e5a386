import AsyncStorage from "@react-native-async-storage/async-storage";
import { fetch as fetchStream } from "expo/fetch";

import { getApiUrl } from "./apiUrl";
import { biometrics } from "./biometrics";
import { crypto } from "./crypto";
import { DateTimePicker } from "./DateTimePicker";
import { files } from "./files";
import { haptics } from "./haptics";
import { location } from "./location";
import { network } from "./network";
import { pushGateway } from "./pushGateway";
import { secureStorage } from "./secureStorage";
import { system } from "./system";

const apiUrl = getApiUrl();

export const nativeServices = {
  apiUrl,
  httpAdapter: "xhr",
  fetchStream,
  network,
  storage: AsyncStorage,
  secureStorage,
  crypto,
  biometrics,
  location,
  pushGateway,
  files,
  haptics,
  system,
  DateTimePicker,
};
