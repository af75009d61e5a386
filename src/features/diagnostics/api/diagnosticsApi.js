import { getCredentials, httpClient } from "../../../api/httpClient";
import { sendRequest } from "../../../api/transport";

/** @param {import("../../../api/schema").components["schemas"]["DiagnosticReportRequest"]} data */
export function postDiagnosticReport(data) {
  return getCredentials()
    ? httpClient.post("/diagnostics", data)
    : sendRequest({ method: "post", url: "/diagnostics", data });
}
