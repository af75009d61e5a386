import { readFileSync } from "node:fs";
import path from "node:path";

import Ajv from "ajv";
import { load as parseYaml } from "js-yaml";

const { paths, components } = parseYaml(
  readFileSync(path.join(__dirname, "../../server/openapi.yaml"), "utf8"),
);

// OpenAPI 3.0 allows `nullable` beside allOf and enum. JSON Schema needs an explicit alternative.
function convertNullable(key, value) {
  if (value?.nullable !== true) return value;
  return { anyOf: [{ ...value, nullable: undefined }, { type: "null" }] };
}

const FORMATS = { email: /@/, uri: /^\w+:/ };
const ajv = new Ajv({ strict: false, logger: false, formats: FORMATS, validateSchema: false });
ajv.addSchema(JSON.parse(JSON.stringify({ components }, convertNullable)), "openapi");

function describeViolation({ route, response: { status, data } }) {
  const [method, routePath] = route.split(" ");
  const responses = paths[routePath]?.[method.toLowerCase()]?.responses;
  const documentedResponse = responses?.[status >= 400 ? "4XX" : status];
  if (!documentedResponse) return `${route} has no ${status} response in openapi.yaml`;
  const reference = documentedResponse.content?.["application/json"]?.schema.$ref;
  if (!reference || ajv.validate(`openapi${reference}`, data)) return null;
  return `${route}: ${ajv.errorsText()}`;
}

/** Returns a message for each response in `requests` that server/openapi.yaml does not allow. */
export function listSchemaViolations(requests) {
  return requests
    .filter(({ response }) => response?.status < 500)
    .flatMap((request) => describeViolation(request) ?? []);
}
