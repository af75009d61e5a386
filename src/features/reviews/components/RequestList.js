import { useState } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import {
  AppText,
  Column,
  EmptyState,
  Icon,
  PagedList,
  Row,
  SegmentedControl,
} from "../../../components";
import { useCurrentUser } from "../../session";
import { usePendingCount, useRequestList } from "../hooks/useRequestQueries";
import { CancelButton, ReviewActions } from "./RequestActions";
import { RequestCard } from "./RequestCard";

// Keeps Approve and Reject, which are under the comment input, above the keyboard.
const BUTTON_ROW_CLEARANCE = 84;
const EMPTY_QUEUE = (
  <EmptyState
    icon="checkmark-done"
    tone="success"
    title="Nothing to review"
    message="New requests show up here as they're sent."
  />
);

function AdminTabs({ resource, tab, onChange }) {
  const pendingCount = usePendingCount(resource);
  const options = [
    { value: "pending", label: pendingCount > 0 ? `Pending ${pendingCount}` : "Pending" },
    { value: "everyone", label: "Everyone" },
    { value: "mine", label: "Mine" },
  ];
  return <SegmentedControl options={options} value={tab} onChange={onChange} />;
}

/**
 * The user's own requests under `ownHeader`. An admin also gets the pending queue and everyone's.
 * `describeRequest(request)` returns { kind, datesText, details }.
 * `selection` is the value of useRequestSelection.
 */
export function RequestList({ resource, selection, describeRequest, ownHeader, emptyState }) {
  const user = useCurrentUser();
  const isAdmin = user.role === "admin";
  const { tab, setTab, filters } = selection;
  // The list unmounts distant rows, so a row cannot hold its own draft.
  const [commentsById, setCommentsById] = useState({});
  const query = useRequestList(resource, filters);

  function renderActions(request) {
    const { id, status, userId } = request;
    if (status === "pending" && tab !== "mine") {
      return (
        <ReviewActions
          resource={resource}
          request={request}
          comment={commentsById[id] ?? ""}
          onChangeComment={(text) => setCommentsById((comments) => ({ ...comments, [id]: text }))}
        />
      );
    }
    const canCancelApproved = isAdmin && resource.canAdminCancelApproved;
    if (status === "pending" || (status === "approved" && canCancelApproved)) {
      return <CancelButton resource={resource} request={request} isOwn={userId === user.id} />;
    }
    return null;
  }

  function renderRow(request) {
    const { kind, datesText, details } = describeRequest(request);
    return (
      <RequestCard request={request} kind={kind} tab={tab} actions={renderActions(request)}>
        <Column gap="xs">
          <Row gap="sm">
            <Icon name="calendar-outline" size={18} />
            <Column isFlexible>
              <AppText variant="strong">{datesText}</AppText>
            </Column>
          </Row>
          <AppText variant="secondary">{request.reason}</AppText>
        </Column>
        {details}
      </RequestCard>
    );
  }

  const header = (isAdmin || ownHeader) && (
    <>
      {isAdmin && <AdminTabs resource={resource} tab={tab} onChange={setTab} />}
      {tab === "mine" && ownHeader}
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      renderRow={renderRow}
      renderScrollComponent={(scrollProps) => (
        <KeyboardAwareScrollView bottomOffset={BUTTON_ROW_CLEARANCE} {...scrollProps} />
      )}
      emptyState={tab === "pending" ? EMPTY_QUEUE : emptyState}
    />
  );
}
