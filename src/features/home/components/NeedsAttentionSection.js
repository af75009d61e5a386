import { useNavigation } from "@react-navigation/native";

import { ListRow, RowGroup, SectionHeader } from "../../../components";
import { listAttentionItems } from "../lib/attentionItems";

export function NeedsAttentionSection({ home }) {
  const navigation = useNavigation();
  const items = listAttentionItems(home);
  return (
    <>
      <SectionHeader title="Needs attention" />
      <RowGroup>
        {items.map(({ key, route, ...rowProps }) => (
          <ListRow key={key} {...rowProps} onPress={() => navigation.push(...route)} />
        ))}
        {items.length === 0 && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title="Nothing is waiting on you"
            subtitle="Follow-ups and deadlines show up here."
          />
        )}
      </RowGroup>
    </>
  );
}
