import { useState } from "react";

import { useMoment } from "@/lib/hooks";
import type { Tables, Team } from "@/records";
import { sportById } from "@/sports";

import type { Edit } from "../entries";
import { type Column, columnsOf, hasOwnStats, type LogPlan, proposePlan } from "../gameLogs/columns";
import type { ReviewRequest } from "../hooks";
import type { Question } from "../proposal";
import { type Import, type Review, reviewOf } from "../review";
import type { Move, ReviewRow, Ticks } from "../rows";

export type Answered = { question: Question; value: string };

export type LogOffer = { columns: readonly Column[]; plan: LogPlan; taken: boolean; addSeasons: boolean };

export type ReviewActions = {
  tick: (rows: readonly ReviewRow[], ticked: boolean) => void;
  edit: (key: string, edit: Edit) => void;
  answerMove: (move: Move, same: boolean) => void;
  answer: (question: Question, value: string) => void;
  planLogs: (plan: LogPlan) => void;
  takeLogs: (taken: boolean) => void;
  takeSeasons: (taken: boolean) => void;
};

type ReviewState = {
  subject: Import;
  review: Review;
  ticks: Ticks;
  answered: readonly Answered[];
  logOffer: LogOffer | null;
  actions: ReviewActions;
};

/** Everything that the player settles in a review. A tick alone neither reads nor matches the source again. */
export function useReview(tables: Tables, team: Team, read: ReviewRequest["read"]): ReviewState {
  const [moment] = useState(useMoment());
  const [{ proposal, answered }, setReading] = useState(() => ({
    proposal: read({}),
    answered: [] as Answered[],
  }));
  const [edits, setEdits] = useState<ReadonlyMap<string, Edit>>(new Map());
  const [sameGame, setSameGame] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [ticks, setTicks] = useState<Ticks>(new Map());
  const [chosenPlan, planLogs] = useState<LogPlan | null>(null);
  const [takingLogs, takeLogs] = useState<boolean | null>(null);
  const [addSeasons, takeSeasons] = useState(true);

  const columns = columnsOf(proposal.games);
  const plan = chosenPlan ?? proposePlan(sportById(tables, team.sportId), team, columns);
  const logOffer = plan && {
    columns,
    plan,
    taken: takingLogs ?? (chosenPlan !== null || hasOwnStats(plan)),
    addSeasons,
  };
  const subject = {
    teamId: team.id,
    proposal,
    edits,
    sameGame,
    logPlan: logOffer?.taken ? plan : null,
    addSeasons,
  };
  const review = reviewOf(tables, moment, subject);

  const resetTick = (key: string): void =>
    setTicks((before) => new Map([...before].filter(([other]) => other !== key)));

  const actions: ReviewActions = {
    tick: (rows, ticked) =>
      setTicks((before) => new Map([...before, ...rows.map(({ key }) => [key, ticked] as const)])),
    edit(key, edit) {
      setEdits((before) => new Map(before).set(key, edit));
      resetTick(key);
    },
    answerMove({ to }, same) {
      setSameGame((before) => new Map(before).set(to.key, same));
      resetTick(to.key);
    },
    answer(question, value) {
      const byId = new Map([...answered, { question, value }].map((one) => [one.question.id, one]));
      const answers = Object.fromEntries([...byId].map(([id, one]) => [id, one.value]));
      setReading({ proposal: read(answers), answered: [...byId.values()] });
    },
    planLogs,
    takeLogs,
    takeSeasons,
  };
  return { subject, review, ticks, answered, logOffer, actions };
}
