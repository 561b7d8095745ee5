import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import {
  attempt,
  Button,
  DetailPage,
  EmptyState,
  GonePage,
  showToast,
  useLeaveGuard,
  useSystem,
} from "@/components/ui";
import { dotted, plural } from "@/lib/text";
import type { Tables, Team } from "@/records";
import { useCore, useTables } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";

import { applyImport } from "../apply";
import type { Entry } from "../entries";
import { requested, type ReviewRequest } from "../hooks";
import { isTicked } from "../rows";
import { appliedText } from "../wording";
import { Headline } from "./Headline";
import { LogOfferCard } from "./LogOfferCard";
import { Overview } from "./Overview";
import { Questions } from "./Questions";
import { ReviewList } from "./ReviewList";
import { RowEditor } from "./RowEditor";
import { useReview } from "./useReview";

function useGoHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
}

function OpenReview({ request, team }: { request: ReviewRequest; team: Team }): ReactElement {
  const core = useCore();
  const { haptic } = useSystem();
  const goHome = useGoHome();
  const { isTablet } = useViewport();
  const latest = useTables();
  // Held from the tap on Apply, or every row would turn to Unchanged as the screen slides away.
  const [held, setHeld] = useState<Tables | null>(null);
  const tables = held ?? latest;
  const { subject, review, ticks, answered, logOffer, actions } = useReview(tables, team, request.read);
  const [editing, setEditing] = useState<Entry | null>(null);
  const { guard, leave } = useLeaveGuard(Boolean(subject.edits?.size));

  const { rows } = review;
  const ticked = rows.filter((row) => isTicked(row, ticks));
  const isFirstImport = rows.every(({ kind }) => kind === "added");

  async function apply(): Promise<void> {
    setHeld(tables);
    const saving = applyImport(core, subject, (row) => isTicked(row, ticks));
    if (!(await attempt(saving))) return setHeld(null);
    const { result, undo } = await saving;
    const done = appliedText(result);
    if (done) haptic("success");
    leave(() => (request.leave ? request.leave(goHome) : goHome()));
    showToast(done || "Nothing was changed", done ? undo : undefined);
  }

  const { games, questions, notices } = subject.proposal;
  const headline = isTablet && games.length > 0 && (
    <Headline team={team} count={games.length} span={review.span} />
  );
  const aside = (
    <Overview rows={rows} notices={notices} headline={headline}>
      <Questions asked={questions} answered={answered} onAnswer={actions.answer} />
      {logOffer && (
        <LogOfferCard {...logOffer} team={team} ticked={ticked} tables={tables} actions={actions} />
      )}
      {games.length === 0 && questions.every(({ assumed }) => assumed) && (
        <EmptyState
          icon="search-outline"
          title="No games found"
          message="Change an answer above, or go back and try another schedule."
        />
      )}
    </Overview>
  );
  const idleLabel = isFirstImport ? "Tick the games to add" : "Done";
  const footer = rows.length > 0 && (
    <Button
      label={ticked.length > 0 ? `Apply ${plural(ticked.length, "change")}` : idleLabel}
      disabled={ticked.length === 0 && isFirstImport}
      busy={held !== null}
      onPress={apply}
    />
  );

  return (
    <DetailPage
      title={isFirstImport ? "Review games" : "Review changes"}
      subtitle={dotted(request.title, team.name)}
      scroll={false}
      footer={footer}
    >
      <ReviewList
        tables={tables}
        team={team}
        review={review}
        ticks={ticks}
        actions={actions}
        onEdit={setEditing}
        aside={aside}
      />
      {editing && (
        <RowEditor
          entry={editing}
          team={team}
          onSave={(edit) => actions.edit(editing.key, edit)}
          onClose={() => setEditing(null)}
        />
      )}
      {guard}
    </DetailPage>
  );
}

export function ReviewScreen(): ReactElement {
  const { request, turn } = useStore(requested);
  const team = useTables().team.get(request?.teamId ?? "");
  const goHome = useGoHome();
  if (request)
    return team ? <OpenReview key={turn} request={request} team={team} /> : <GonePage what="team" />;
  return (
    <DetailPage title="Review games">
      <EmptyState
        icon="document-text-outline"
        title="Nothing to review"
        message="A review isn't kept when Laceup closes. Type or import the schedule again from Home."
      >
        <Button label="Go to Home" onPress={goHome} />
      </EmptyState>
    </DetailPage>
  );
}
