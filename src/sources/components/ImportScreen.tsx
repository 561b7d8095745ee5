import { type ReactElement, useState } from "react";

import { Columns, DetailPage } from "@/components/ui";
import { listedNameOf } from "@/imports";
import { useOpenReview } from "@/imports/hooks";
import { momentOf } from "@/lib/time";
import { type OpenedSource, propose } from "@/readers";
import { useCore, useTables } from "@/records/hooks";
import { onlyTeam, seasonsOf } from "@/teams";
import { TeamField, TeamQuestion } from "@/teams/components";

import { type Handover, handoverOfText } from "../handover";
import { useReading } from "../hooks";
import { AddressSheet } from "./AddressSheet";
import { useIncomingShare } from "./IncomingShareHost";
import { PasteSheet } from "./PasteSheet";
import { PrivacyPromise, ReadingFailure, ReadingProgress } from "./ReadingStatus";
import { SourceRows, type TextSource } from "./SourceRows";

export function ImportScreen({ teamId: startingTeamId }: { teamId?: string }): ReactElement {
  const core = useCore();
  const tables = useTables();
  const openReview = useOpenReview();
  const [teamId, setTeamId] = useState(startingTeamId ?? onlyTeam(tables)?.id);
  const [openSheet, setOpenSheet] = useState<TextSource | null>(null);
  const [address, setAddress] = useState("");
  const [pasted, setPasted] = useState("");
  const [unassigned, setUnassigned] = useState<OpenedSource | null>(null);
  const team = tables.team.get(teamId ?? "");
  const closeSheet = (): void => setOpenSheet(null);

  function review(source: OpenedSource, forTeamId: string): void {
    const latest = core.records.store.getState();
    const context = {
      teamName: latest.team.get(forTeamId)?.name ?? "",
      listedAs: listedNameOf(latest, forTeamId),
      seasons: seasonsOf(latest, forTeamId),
      moment: momentOf(core.clock),
    };
    setTeamId(forTeamId);
    openReview({
      teamId: forTeamId,
      title: source.name,
      read: (answers) => propose(source, { ...context, answers }),
    });
  }

  const { reading, start, cancel } = useReading((source) =>
    team ? review(source, team.id) : setUnassigned(source),
  );

  function take(handover: Handover): void {
    setOpenSheet(handover.kind === "address" ? "address" : null);
    if (handover.kind === "address") setAddress(handover.address);
    else start(handover);
  }

  function fetchAddress(): void {
    closeSheet();
    start({ kind: "address", address });
  }

  useIncomingShare(take);

  return (
    <DetailPage title="Import a schedule" subtitle={team?.name}>
      {reading.step === "reading" ? (
        <ReadingProgress progress={reading.progress} onCancel={cancel} />
      ) : (
        <Columns
          first={
            <>
              {reading.step === "failed" ? (
                <ReadingFailure cause={reading.cause} teamId={team?.id} />
              ) : (
                <PrivacyPromise />
              )}
              {tables.team.size > 0 && <TeamField value={team?.id ?? null} onChange={setTeamId} />}
            </>
          }
          second={
            <SourceRows
              teamId={team?.id}
              onFiles={(files) => start({ kind: "files", files })}
              onText={setOpenSheet}
            />
          }
        />
      )}
      {openSheet === "address" && (
        <AddressSheet value={address} onChange={setAddress} onRead={fetchAddress} onClose={closeSheet} />
      )}
      {openSheet === "paste" && (
        <PasteSheet
          value={pasted}
          onChange={setPasted}
          onRead={() => take(handoverOfText(pasted))}
          onClose={closeSheet}
        />
      )}
      {unassigned && (
        <TeamQuestion onChosen={(chosen) => review(unassigned, chosen)} onClose={() => setUnassigned(null)} />
      )}
    </DetailPage>
  );
}
