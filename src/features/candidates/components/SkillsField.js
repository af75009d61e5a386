import { getTags, TagField } from "../../../components";
import { MAX_TEXT_LENGTH } from "../../../helpers/formRules";
import { useSkillSuggestions } from "../hooks/useCandidateQueries";

const MAX_SKILL_COUNT = 15;

function validateSkills(value) {
  const skills = getTags(value);
  if (skills.length === 0) return "Add at least one skill";
  if (skills.length > MAX_SKILL_COUNT) return `Keep it to ${MAX_SKILL_COUNT} skills`;
  if (skills.some((skill) => skill.length > MAX_TEXT_LENGTH)) {
    return `Use ${MAX_TEXT_LENGTH} characters or fewer for a skill`;
  }
  return true;
}

export function SkillsField({ label }) {
  return (
    <TagField
      name="skills"
      label={label}
      placeholder="Type a skill, then a comma"
      rules={{ validate: validateSkills }}
      suggestions={useSkillSuggestions()}
    />
  );
}
