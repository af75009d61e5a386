import { createTagValue, getTags } from "../../../components";
import { getChangedFields } from "../../../helpers/formRules";

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value)]),
  );
}

export function getCompanyFormValues(company) {
  return {
    name: company.name,
    timeZone: company.timeZone,
    weekStartsOn: company.weekStartsOn,
    allowedDomains: createTagValue(company.allowedDomains),
    weeklyTargets: mapValues(company.weeklyTargets, String),
    pointWeights: mapValues(company.pointWeights, String),
  };
}

export function getCompanyChanges(company, formValues) {
  return getChangedFields(company, {
    ...formValues,
    allowedDomains: getTags(formValues.allowedDomains),
    weeklyTargets: mapValues(formValues.weeklyTargets, Number),
    pointWeights: mapValues(formValues.pointWeights, Number),
  });
}
