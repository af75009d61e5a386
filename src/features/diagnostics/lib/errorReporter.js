import { Platform } from "react-native";

import { navigationRef } from "../../../helpers/navigationRef";
import { describeError } from "./errorDescription";

const STORAGE_KEY = "unsentDiagnosticReport";
const MAX_REPORTS_PER_LAUNCH = 5;

// A failure to report must not raise another error.
function ignoreError() {}

export function getCurrentScreenName() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
}

/** The latest report stays in `storage` until it is sent, so it survives a crash or an outage. */
export function createErrorReporter({ storage, appVersion, postReport }) {
  let reportCount = 0;

  async function sendReport(report) {
    try {
      await postReport(report);
    } catch (error) {
      if (error.isTransient) return;
    }
    await storage.removeItem(STORAGE_KEY).catch(ignoreError);
  }

  return {
    async reportError(error, isFatal, screenName = getCurrentScreenName()) {
      reportCount += 1;
      if (reportCount > MAX_REPORTS_PER_LAUNCH) return;
      const report = {
        ...describeError(error),
        isFatal,
        screenName,
        appVersion,
        platform: Platform.OS,
        osVersion: String(Platform.Version),
      };
      await storage.setItem(STORAGE_KEY, JSON.stringify(report)).catch(ignoreError);
      await sendReport(report);
    },

    async sendStoredReport() {
      const report = await storage.getItem(STORAGE_KEY).then(JSON.parse).catch(ignoreError);
      if (report) await sendReport(report);
    },
  };
}
