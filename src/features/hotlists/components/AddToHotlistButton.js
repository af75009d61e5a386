import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  Badge,
  Button,
  CardListSkeleton,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  useToast,
} from "../../../components";
import { useCurrentUser } from "../../session";
import { useHotlistList } from "../hooks/useHotlistQueries";
import { useAddToHotlist } from "../hooks/useHotlistWrites";
import { isMarketable } from "../lib/hotlistText";
import { SavedHotlistRow } from "./SavedHotlistRow";

function HotlistChoices({ candidate, onCreate, onSelect }) {
  const user = useCurrentUser();
  const query = useHotlistList();
  // An admin also sees the hotlists of recruiters who may not see this candidate.
  const hotlists = query.rows.filter(({ userId }) => [user.id, candidate.ownerId].includes(userId));
  return (
    <>
      <RowGroup>
        <ListRow icon="add" title="New hotlist" onPress={onCreate} />
        {hotlists.map((hotlist) => {
          const isAdded = hotlist.candidateIds.includes(candidate.id);
          return (
            <SavedHotlistRow
              key={hotlist.id}
              hotlist={hotlist}
              trailing={isAdded && <Badge tone="success" label="Added" />}
              onPress={isAdded ? undefined : () => onSelect(hotlist)}
            />
          );
        })}
      </RowGroup>
      {query.isLoading && <CardListSkeleton cardCount={1} />}
      {query.isLoadingError && (
        <Notice
          tone="warning"
          title="Couldn't load your hotlists"
          action={{ label: "Retry", onPress: query.refetch }}
        />
      )}
    </>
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
          <HotlistChoices candidate={candidate} onCreate={createHotlist} onSelect={addToHotlist} />
        </Sheet>
      )}
    </>
  );
}
