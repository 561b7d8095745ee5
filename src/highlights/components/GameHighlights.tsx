import { type ReactElement, useState } from "react";

import { Icon, IconTile, Row, Rows, Section, Text, Touchable } from "@/components/ui";
import type { Game, Highlight } from "@/records";
import { useCore, useTables } from "@/records/hooks";

import { entryOf, type HighlightEntry } from "../commands";
import { highlightsOf } from "../lists";
import { HighlightEditor } from "./HighlightEditor";
import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

type KeptProps = { highlight: Highlight; onView: () => void; onEdit: () => void };

function KeptMoment({ highlight: { text, photoId }, onView, onEdit }: KeptProps): ReactElement {
  return (
    <Rows>
      {photoId && (
        <Touchable label="View photo" onPress={onView} className="h-56 bg-well">
          <Photo photoId={photoId} />
        </Touchable>
      )}
      <Touchable
        label={text ? `Edit highlight: ${text}` : "Add a note to this photo"}
        onPress={onEdit}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3"
      >
        {!photoId && <IconTile icon="sparkles-outline" tint="gold" />}
        <Text tone={text ? "ink" : "muted"} className="flex-1">
          {text ?? "Add a note"}
        </Text>
        <Icon name="create-outline" tone="muted" size={18} />
      </Touchable>
    </Rows>
  );
}

/** A game's highlights, with ways to add, change and delete them. */
export function GameHighlights({ game }: { game: Game }): ReactElement {
  const { newId } = useCore();
  const highlights = highlightsOf(useTables(), game.id);
  const [edited, setEdited] = useState<HighlightEntry | null>(null);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const add = (): void => setEdited(entryOf({ id: newId() }));
  return (
    <Section
      label="Highlights"
      action={highlights.length > 0 ? { label: "Add highlight", onPress: add } : undefined}
    >
      {highlights.length === 0 && (
        <Rows>
          <Row
            icon="sparkles-outline"
            tint="gold"
            title="Add highlight"
            detail="A note or a photo worth keeping"
            onPress={add}
          />
        </Rows>
      )}
      {highlights.map((highlight) => (
        <KeptMoment
          key={highlight.id}
          highlight={highlight}
          onView={() => setViewedId(highlight.id)}
          onEdit={() => setEdited(entryOf(highlight))}
        />
      ))}
      {edited && <HighlightEditor gameId={game.id} initial={edited} onClose={() => setEdited(null)} />}
      {viewedId && (
        <PhotoViewer
          among={highlights.map((highlight) => ({ highlight, game }))}
          startId={viewedId}
          onClose={() => setViewedId(null)}
        />
      )}
    </Section>
  );
}
