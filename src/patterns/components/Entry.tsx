import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Chip, Chips, Notice, Text, TextBox } from "@/components/ui";
import { useTables } from "@/records/hooks";
import { venueOf } from "@/venues";

import { completionsOf } from "../known";
import { useDraft } from "./draft";
import { QueryCard } from "./QueryCard";
import { Refusal } from "./Refusal";
import { UnderstoodChips } from "./UnderstoodChips";

const MOST_QUERIES = 3;

/** The text, what was understood of it and what is still to be asked. */
export function Entry(): ReactElement {
  const tables = useTables();
  const { team, known, reading, setText, edit, pick } = useDraft();
  const { source: text, refusal, patterns, queries, notices } = reading;
  const isEmpty = text.trim() === "";
  const [startsEmpty] = useState(isEmpty);
  const completions = completionsOf(text, known);

  return (
    <>
      <View className="gap-3">
        <TextBox
          large
          multiline
          autoFocus={startsEmpty}
          autoCorrect={false}
          label="Your schedule"
          placeholder="Day, time, opponent and how long"
          value={text}
          onChange={setText}
          className="max-h-64 web:[field-sizing:content]"
        />
        {isEmpty && (
          <Text variant="detail">
            Write it the way you’d text it, or dictate it with your keyboard’s microphone.
          </Text>
        )}
        {completions.length > 0 && (
          <Chips>
            {completions.map(({ name, source }) => (
              <Chip
                key={name}
                dashed
                icon="add"
                label={name}
                spokenLabel={`Use ${name}`}
                onPress={() => setText(source)}
              />
            ))}
          </Chips>
        )}
      </View>
      {refusal ? (
        !isEmpty && <Refusal source={text} reason={refusal} teamId={team?.id} />
      ) : (
        <View className="gap-3">
          <UnderstoodChips
            patterns={patterns}
            usualVenue={venueOf(tables, { venueId: team?.defaultVenueId ?? null })?.name ?? null}
            onPick={pick}
          />
          {queries.slice(0, MOST_QUERIES).map((query, index) => (
            <QueryCard key={index} query={query} patterns={patterns} onEdit={edit} onPick={pick} />
          ))}
          {notices.map((notice) => (
            <Notice key={notice} tint="brand" icon="information-circle" title={notice} />
          ))}
        </View>
      )}
    </>
  );
}
