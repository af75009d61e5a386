import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Badge, Button, ListRow, RowGroup, Sheet, useToast } from "../../../components";
import { formatCount } from "../../../helpers/format";
import { useCurrentUser } from "../../session";
import { useHotlistList } from "../hooks/useHotlistQueries";
import { useAddToHotlist } from "../hooks/useHotlistWrites";
import { isMarketable } from "../lib/hotlistText";

function HotlistChoices({ candidateId, onCreate, onSelect }) {
  const { rows: hotlists } = useHotlistList();
  return (
    <RowGroup>
      <ListRow icon="add" title="New hotlist" onPress={onCreate} />
      {hotlists.map((hotlist) => {
        const isAdded = hotlist.candidateIds.includes(candidateId);
        return (
          <ListRow
            key={hotlist.id}
            icon="flame"
            tone="violet"
            title={hotlist.name}
            subtitle={formatCount(hotlist.candidateIds.length, "consultant")}
            trailing={isAdded && <Badge tone="success" label="Added" />}
            onPress={isAdded ? undefined : () => onSelect(hotlist)}
          />
        );
      })}
    </RowGroup>
  );
}

export function AddToHotlistButton({ candidate, style }) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const toast = useToast();
  const addition = useAddToHotlist(candidate.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (role === "support" || !isMarketable(candidate)) return null;

  function createHotlist() {
    setIsSheetVisible(false);
    navigation.navigate("Hotlist", { initialCandidate: candidate });
  }

  function addToHotlist(hotlist) {
    setIsSheetVisible(false);
    addition.mutate(hotlist.id, {
      onSuccess: () => toast.showSuccess(`Added to ${hotlist.name}`),
      onError: (error) => toast.showError(error.message),
    });
  }

  return (
    <>
      <Button
        label="Add to hotlist"
        icon="flame-outline"
        variant="tonal"
        isCompact
        isDisabled={Boolean(candidate.syncState)}
        isBusy={addition.isPending}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      {isSheetVisible && (
        <Sheet title="Add to hotlist" onClose={() => setIsSheetVisible(false)}>
          <HotlistChoices
            candidateId={candidate.id}
            onCreate={createHotlist}
            onSelect={addToHotlist}
          />
        </Sheet>
      )}
    </>
  );
}
