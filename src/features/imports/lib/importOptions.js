/** Returns the mapping in which only the column at `columnIndex` has `fieldName`. */
export function buildMapping(columns, columnIndex, fieldName) {
  return columns.map((column, index) => {
    if (index === columnIndex) return fieldName;
    return column.field === fieldName ? null : column.field;
  });
}

/** Returns `answers` without the one for the same field and value as `answer`. */
export function omitAnswer(answers, answer) {
  return answers.filter(({ field, value }) => field !== answer.field || value !== answer.value);
}

export function findTargetField(preview, fieldName) {
  return preview.targetFields.find((field) => field.name === fieldName);
}

/** Returns the choices that `issue` suggests, then the other choices of its `field`. */
export function listChoices(issue, field) {
  const suggestedValues = issue.choices.map((choice) => choice.value);
  const otherChoices = field.choices.filter((choice) => !suggestedValues.includes(choice.value));
  return [...issue.choices, ...otherChoices];
}
