import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, ChoiceRows, Notice, Row, Rows, Sheet, TextBox } from "@/components/ui";
import { nameKey } from "@/lib/text";

import type { Question } from "../proposal";
import type { Answered, ReviewActions } from "./useReview";

/** With more answers than this, as when a whole league's teams are listed, they can be searched. */
const FEW = 12;
const MOST_SHOWN = 60;

type OpenProps = { question: Question; onAnswer: ReviewActions["answer"] };

function OpenQuestion({ question, onAnswer }: OpenProps): ReactElement {
  const [search, setSearch] = useState("");
  const fitting = question.answers.filter(({ label }) => nameKey(label).includes(nameKey(search)));
  const unseen =
    fitting.length > MOST_SHOWN
      ? `Showing ${MOST_SHOWN} of ${fitting.length}. Search for the rest.`
      : undefined;
  return (
    <Notice
      icon="help-circle"
      title={question.text}
      message={fitting.length === 0 ? "Nothing here matches that." : unseen}
    >
      {question.answers.length > FEW && (
        <TextBox
          label="Search"
          placeholder="Search"
          autoCorrect={false}
          value={search}
          onChange={setSearch}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {fitting.slice(0, MOST_SHOWN).map(({ value, label }) => (
          <Button
            key={value}
            small
            variant="secondary"
            label={label}
            onPress={() => onAnswer(question, value)}
            className="min-w-[7rem] grow basis-[45%]"
          />
        ))}
      </View>
    </Notice>
  );
}

type Props = { asked: readonly Question[]; answered: readonly Answered[]; onAnswer: ReviewActions["answer"] };

/** An answered question shrinks to a row, from which the answer can be changed. */
export function Questions({ asked, answered, onAnswer }: Props): ReactElement {
  const unanswered = asked.filter(({ id }) => !answered.some(({ question }) => question.id === id));
  const assumed = unanswered.flatMap((question) =>
    question.assumed ? { question, value: question.assumed } : [],
  );
  const settled = [...assumed, ...answered];
  const [changing, setChanging] = useState<Answered | null>(null);
  return (
    <>
      {settled.length > 0 && (
        <Rows>
          {settled.map(({ question, value }) => (
            <Row
              key={question.id}
              icon="checkmark"
              title={question.answers.find((answer) => answer.value === value)?.label ?? value}
              detail={question.text}
              onPress={() => setChanging({ question, value })}
            />
          ))}
        </Rows>
      )}
      {unanswered
        .filter((question) => !question.assumed)
        .map((question) => (
          <OpenQuestion key={question.id} question={question} onAnswer={onAnswer} />
        ))}
      {changing && (
        <Sheet title={changing.question.text} onClose={() => setChanging(null)}>
          <ChoiceRows
            label={changing.question.text}
            choices={changing.question.answers}
            value={changing.value}
            onChange={(value) => {
              setChanging(null);
              onAnswer(changing.question, value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
