import { Screen } from "../layout/Screen";
import { QueryScrollContent } from "../states/QueryContent";

/** Shows the states of `query` until it has the record, and then the form `children(record)`. */
export function RecordFormLoader({ title, query, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryScrollContent query={query} />
    </Screen>
  );
}
