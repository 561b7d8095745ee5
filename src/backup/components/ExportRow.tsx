import { type ReactElement, useState } from "react";

import { attempt, Button, Row, Rows, Sheet, SwitchRow, useSystem } from "@/components/ui";
import type { SharedFile } from "@/lib/files";
import { plural } from "@/lib/text";
import { useCore, useTables } from "@/records/hooks";

import { backupFile, gamesSheetFile, photoIdsIn } from "../exports";

function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const core = useCore();
  const { shareFile } = useSystem();
  const photos = photoIdsIn(useTables()).length;
  const [withPhotos, setWithPhotos] = useState(false);
  const [making, setMaking] = useState<string | null>(null);

  function exportButton(kind: string, make: () => Promise<SharedFile>): ReactElement {
    async function share(): Promise<void> {
      setMaking(kind);
      await attempt(make().then(shareFile), "Couldn't make the file. Check that this device has space.");
      setMaking(null);
    }
    return (
      <Button
        small
        icon="share-outline"
        label={kind}
        spokenLabel={`Export ${kind}`}
        busy={making === kind}
        onPress={share}
      />
    );
  }

  return (
    <Sheet title="Export" message="Your games are yours. Save them wherever you like." onClose={onClose}>
      <Rows>
        <Row
          title="Full backup"
          detail="Everything, ready to restore"
          control={exportButton(withPhotos ? "ZIP" : "JSON", () => backupFile(core, withPhotos))}
        />
        {photos > 0 && (
          <SwitchRow
            title="Include photos"
            detail={plural(photos, "photo")}
            value={withPhotos}
            onChange={setWithPhotos}
          />
        )}
      </Rows>
      <Rows>
        <Row
          title="Games and stats"
          detail="For any spreadsheet"
          control={exportButton("CSV", () => gamesSheetFile(core))}
        />
      </Rows>
    </Sheet>
  );
}

export function ExportRow(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="share-outline"
        title="Export"
        detail="A backup and a spreadsheet"
        onPress={() => setOpen(true)}
      />
      {open && <ExportSheet onClose={() => setOpen(false)} />}
    </>
  );
}
