import { useState } from "react";

import { FieldFrame, Notice, OptionPicker, PickerBox } from "../../../components";
import { formatCount } from "../../../helpers/format";

export function SheetSelector({ job, isBusy, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { sheets } = job.preview;
  if (sheets.length < 2) return null;
  return (
    <FieldFrame label="Sheet" hint={`This file has ${sheets.length} sheets. Import one at a time.`}>
      <PickerBox
        label="Sheet"
        text={sheets.find((sheet) => sheet.index === job.sheetIndex).name}
        disabled={isBusy}
        onPress={() => setIsPickerVisible(true)}
      />
      {sheets
        .filter((sheet) => sheet.refusalMessage)
        .map((sheet) => (
          <Notice
            key={sheet.index}
            tone="warning"
            title={`Can't import “${sheet.name}”`}
            message={sheet.refusalMessage}
          />
        ))}
      {isPickerVisible && (
        <OptionPicker
          title="Sheet"
          options={sheets.map((sheet) => ({
            value: sheet.index,
            label: sheet.name,
            hint: sheet.refusalMessage || formatCount(sheet.rowCount, "row"),
          }))}
          value={job.sheetIndex}
          onSelect={(sheetIndex) => onChange({ sheetIndex })}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </FieldFrame>
  );
}
