import { useFieldArray, useFormState } from "react-hook-form";

import {
  AppText,
  Button,
  Card,
  DateField,
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  TextButton,
  TextField,
} from "../../../components";
import { createRequiredTextRules } from "../../../helpers/formRules";
import { formatDateAs } from "../../../helpers/time";

const NAME_RULES = createRequiredTextRules("Enter the holiday's name");
const DATE_RULES = {
  required: "Choose a date",
  validate: (date, { holidays }) =>
    holidays.filter((holiday) => holiday.date === date).length === 1 ||
    "Another holiday has this date",
};

function NewHolidayCard({ index, onRemove }) {
  return (
    <Card>
      <TextField
        name={`holidays.${index}.name`}
        label="Holiday name"
        autoCapitalize="words"
        rules={NAME_RULES}
      />
      <DateField name={`holidays.${index}.date`} label="Holiday date" rules={DATE_RULES} />
      <TextButton label="Remove" color="danger" onPress={onRemove} />
    </Card>
  );
}

/** Stored holidays are rows. One that was added in this form (`isNew`) shows its inputs. */
export function HolidaysField() {
  const { fields, append, remove } = useFieldArray({ name: "holidays" });
  const errorMessage = useFormState({ name: "holidays" }).errors.holidays?.message;
  const holidays = fields.map((holiday, index) => ({ ...holiday, index }));
  const storedHolidays = holidays.filter(({ isNew }) => !isNew);
  const newHolidays = holidays.filter(({ isNew }) => isNew);
  return (
    <>
      <AppText variant="secondary">Nobody is due on a holiday, and it uses no leave.</AppText>
      {storedHolidays.length > 0 && (
        <RowGroup>
          {storedHolidays.map(({ id, index, name, date }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={formatDateAs(date, "ddd, MMM D, YYYY")}
              trailing={
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="muted"
                  label={`Remove ${name}`}
                  onPress={() => remove(index)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {newHolidays.map(({ id, index }) => (
        <NewHolidayCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {errorMessage && <Notice tone="danger" title={errorMessage} />}
      <Button
        label="Add holiday"
        icon="add"
        variant="tonal"
        onPress={() => append({ name: "", date: null, isNew: true })}
      />
    </>
  );
}
