import type { ReactElement } from "react";

import { Button, Columns, DetailPage, RoundButton } from "@/components/ui";
import { plural } from "@/lib/text";
import { TeamField } from "@/teams/components";

import { useDraft } from "./draft";
import { Entry } from "./Entry";
import { Examples } from "./Examples";
import { GamesPreview } from "./GamesPreview";

function Outcome(): ReactElement {
  const { reading, setText } = useDraft();
  return reading.source.trim() === "" ? <Examples onChoose={setText} /> : <GamesPreview reading={reading} />;
}

function ReviewButton(): ReactElement {
  const { reading, review } = useDraft();
  const count = reading.games.length;
  return (
    <Button
      label={count > 0 ? `Review ${plural(count, "game")}` : "Review games"}
      trailingIcon="arrow-forward"
      disabled={count === 0}
      onPress={review}
    />
  );
}

type Props = {
  subtitle: string | undefined;
  /** Null for a player who has no teams to choose between. */
  teamChoice: "open" | "made" | null;
  onChooseTeam: (teamId: string) => void;
  onChangeTeam: () => void;
};

export function DraftPage({ subtitle, teamChoice, onChooseTeam, onChangeTeam }: Props): ReactElement {
  return (
    <DetailPage
      title="Type a schedule"
      subtitle={subtitle}
      action={
        teamChoice === "made" && (
          <RoundButton label="Change team" icon="swap-horizontal" onPress={onChangeTeam} />
        )
      }
      footer={<ReviewButton />}
    >
      <Columns
        first={
          <>
            {teamChoice === "open" && <TeamField value={null} onChange={onChooseTeam} />}
            <Entry />
          </>
        }
        second={<Outcome />}
      />
    </DetailPage>
  );
}
