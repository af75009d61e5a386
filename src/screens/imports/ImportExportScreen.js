import { useState } from "react";

import {
  Column,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  SegmentedControl,
} from "../../components";
import { ExportList } from "../../features/exports";
import { IMPORT_KINDS, ImportCard, useImportList } from "../../features/imports";
import { useCurrentUser } from "../../features/session";

const TABS = [
  { value: "import", label: "Import" },
  { value: "export", label: "Export" },
];

export function ImportExportScreen({ navigation }) {
  const isAdmin = useCurrentUser().role === "admin";
  const [tab, setTab] = useState("import");
  const query = useImportList();
  const kinds = isAdmin ? Object.keys(IMPORT_KINDS) : ["candidates"];
  const tabControl = isAdmin && <SegmentedControl options={TABS} value={tab} onChange={setTab} />;

  function renderKindRow(kind) {
    const { title, subtitle, icon, tone } = IMPORT_KINDS[kind];
    return (
      <ListRow
        key={kind}
        aria-label={`Import ${kind}`}
        title={title}
        subtitle={subtitle}
        icon={icon}
        tone={tone}
        onPress={() => navigation.push("Import", { kind })}
      />
    );
  }

  return (
    <Screen title={isAdmin ? "Import and export" : "Import"}>
      {tab === "export" ? (
        <ScrollContent>
          {tabControl}
          <ExportList />
          <Notice message="Each export is an Excel file of up to 50,000 rows. For part of a list, filter it and tap its download icon." />
        </ScrollContent>
      ) : (
        <PagedList
          query={query}
          header={
            <Column>
              {tabControl}
              <RowGroup>{kinds.map(renderKindRow)}</RowGroup>
              <SectionHeader title="Recent imports" />
            </Column>
          }
          renderRow={(job) => (
            <ImportCard
              job={job}
              onPress={() => navigation.push("Import", { kind: job.kind, importId: job.id })}
            />
          )}
          emptyState={
            <EmptyState
              isCompact
              icon="document-text"
              title="No imports yet"
              message="Start with a spreadsheet above. Each import is listed here, and can be undone."
            />
          }
        />
      )}
    </Screen>
  );
}
