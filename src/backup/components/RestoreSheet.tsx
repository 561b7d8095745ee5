import { type ReactElement, useState } from "react";

import { attempt, Button, Notice, Row, Rows, Sheet, showToast, SwitchRow } from "@/components/ui";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted, plural } from "@/lib/text";
import { dayAt } from "@/lib/time";
import { useCore } from "@/records/hooks";

import { restore, type RestorePlan } from "../restore";
import { summaryOf } from "../summary";

export function RestoreSheet({ plan, onClose }: { plan: RestorePlan; onClose: () => void }): ReactElement {
  const core = useCore();
  const formats = useFormats();
  const { zone } = useMoment();
  const [bringBack, setBringBack] = useState(true);
  const { backup, news, deletedSince, photos } = plan;

  async function merge(): Promise<void> {
    if (
      !(await attempt(
        restore(core, plan, bringBack),
        "Couldn't finish restoring. Free some space and try again.",
      ))
    )
      return;
    onClose();
    showToast("Backup restored");
  }

  return (
    <Sheet
      title="Restore this backup?"
      message="It is merged with what's here. Anything newer stays, and nothing is removed."
      onClose={onClose}
      footer={<Button label="Restore" onPress={merge} />}
    >
      <Rows>
        <Row
          icon="archive-outline"
          title={`Backup of ${formats.day(dayAt(backup.exportedAt, zone), "withYear")}`}
          detail={summaryOf(backup.versions)}
        />
        <Row
          icon="sparkles-outline"
          tint="win"
          title="New to this device"
          detail={
            dotted(news.length > 0 && summaryOf(news), photos.size > 0 && plural(photos.size, "photo")) ||
            "Nothing"
          }
        />
        {deletedSince.length > 0 && (
          <SwitchRow
            icon="arrow-undo-outline"
            tint="gold"
            title="Bring back what was deleted since"
            detail={summaryOf(deletedSince)}
            value={bringBack}
            onChange={setBringBack}
          />
        )}
      </Rows>
      {backup.damaged > 0 && (
        <Notice title={`${plural(backup.damaged, "damaged entry", "damaged entries")} will be left out`} />
      )}
    </Sheet>
  );
}
