import { useState } from "react";

import {
  AppText,
  Button,
  FieldFrame,
  ListRow,
  ModalScreen,
  NoMatchState,
  Notice,
  RowGroup,
  ScrollContent,
  SearchField,
  SectionHeader,
  TextInputBox,
} from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { matchesSearch } from "../../../helpers/search";
import { formatRowNumbers } from "../lib/importLabels";
import { listChoices } from "../lib/importOptions";

const MAX_VISIBLE_CHOICE_COUNT = 20;
const MAX_ANSWER_LENGTH = 1000;
const EMPTY_ANSWER = { value: "", label: "Left empty" };

function ChoiceList({ title, choices, onAnswer }) {
  const [search, setSearch] = useState("");
  const matchingChoices = choices.filter((choice) => matchesSearch([choice.label], search));
  const hiddenCount = matchingChoices.length - MAX_VISIBLE_CHOICE_COUNT;
  return (
    <>
      <SectionHeader title={title} />
      {choices.length > MAX_VISIBLE_CHOICE_COUNT && (
        <SearchField placeholder="Search" onSearch={setSearch} />
      )}
      {matchingChoices.length === 0 ? (
        <NoMatchState />
      ) : (
        <RowGroup>
          {matchingChoices.slice(0, MAX_VISIBLE_CHOICE_COUNT).map((choice) => (
            <ListRow key={choice.value} title={choice.label} onPress={() => onAnswer(choice)} />
          ))}
        </RowGroup>
      )}
      {hiddenCount > 0 && <AppText variant="secondary">Search to find {hiddenCount} more.</AppText>}
    </>
  );
}

/** Shows where `issue` occurs, and takes one answer, a { value, label }, for all of its rows. */
export function AnswerModal({ issue, field, onAnswer, onClose }) {
  const [text, setText] = useState(issue.value);
  const choices = issue.canAnswer ? listChoices(issue, field) : [];
  const takesText = issue.canAnswer && choices.length === 0;
  const canBeEmpty = issue.canAnswer && !field.isRequired;
  const scopeLabel = `Use for ${formatCount(issue.rowCount, "row")}`;
  const replacement = text.trim();

  const footer = (
    <>
      {takesText && (
        <Button
          label={scopeLabel}
          isDisabled={replacement === "" || replacement === issue.value}
          onPress={() => onAnswer({ value: replacement, label: replacement })}
        />
      )}
      {canBeEmpty && (
        <Button label="Leave it empty" variant="secondary" onPress={() => onAnswer(EMPTY_ANSWER)} />
      )}
    </>
  );

  return (
    <ModalScreen
      title={field?.label ?? "Needs a fix"}
      onClose={onClose}
      footer={(takesText || canBeEmpty) && footer}
    >
      <ScrollContent>
        <Notice
          tone="danger"
          title={issue.message}
          message={joinParts(issue.column && `Column “${issue.column}”`, formatRowNumbers(issue))}
        />
        {choices.length > 0 && (
          <ChoiceList title={scopeLabel} choices={choices} onAnswer={onAnswer} />
        )}
        {takesText && (
          <FieldFrame label="Correct value" hint={issue.hint}>
            <TextInputBox
              aria-label="Correct value"
              value={text}
              onChangeText={setText}
              maxLength={MAX_ANSWER_LENGTH}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="done"
              selectTextOnFocus
            />
          </FieldFrame>
        )}
        {!issue.canAnswer && (
          <AppText color="muted">
            {issue.hint}. You can import the ready rows now, and these once they are fixed.
          </AppText>
        )}
      </ScrollContent>
    </ModalScreen>
  );
}
