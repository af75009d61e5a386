import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with a divider between each two. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  divider: { marginHorizontal: 14 },
});
