import { useWatch } from "react-hook-form";

import { SelectField } from "../../../components";
import { useColleagueOptions } from "../hooks/useColleagues";

/** Selects the id of an active user in `roles`. `noneLabel` adds an option for null. */
export function ColleagueField({ name, roles, noneLabel, ...fieldProps }) {
  const colleagueOptions = useColleagueOptions(roles, useWatch({ name }));
  const noneOptions = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return (
    <SelectField name={name} options={[...noneOptions, ...colleagueOptions]} {...fieldProps} />
  );
}
