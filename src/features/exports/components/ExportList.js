import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme } from "../../../assets/theme";
import { Icon, ListRow, OptionPicker, RowGroup } from "../../../components";
import { getDateString } from "../../../helpers/time";
import { useCurrentUser } from "../../session";
import { useExport } from "../hooks/useExport";
import { EXPORT_KINDS } from "../lib/exportKinds";

function ExportRow({ kind }) {
  const { colors } = useTheme();
  const { company } = useCurrentUser();
  const { isDownloading, exportRows } = useExport(kind);
  const [periods, setPeriods] = useState(null);
  const { listPeriods, ...rowProps } = EXPORT_KINDS[kind];

  function handlePress() {
    if (listPeriods) setPeriods(listPeriods(getDateString(new Date(), company.timeZone)));
    else exportRows();
  }

  return (
    <>
      <ListRow
        {...rowProps}
        aria-label={`Export ${kind}`}
        aria-busy={isDownloading}
        disabled={isDownloading}
        onPress={handlePress}
        trailing={
          isDownloading ? (
            <ActivityIndicator aria-hidden color={colors.muted} />
          ) : (
            <Icon name="download-outline" size={22} color="accent" />
          )
        }
      />
      {periods && (
        <OptionPicker
          title={`Export ${kind}`}
          options={periods.map(({ label }, index) => ({ value: index, label }))}
          onSelect={(index) => exportRows(periods[index].filters)}
          onClose={() => setPeriods(null)}
        />
      )}
    </>
  );
}

export function ExportList() {
  return (
    <RowGroup>
      {Object.keys(EXPORT_KINDS).map((kind) => (
        <ExportRow key={kind} kind={kind} />
      ))}
    </RowGroup>
  );
}
