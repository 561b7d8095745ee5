import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";

import { TabPage } from "@/components/ui";
import { useMoment } from "@/lib/hooks";
import { useTables } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";

import { ask } from "../ask";
import { spellings } from "../reading/vocabulary";
import { AnswerView } from "./AnswerView";
import { QuestionBox } from "./QuestionBox";
import { Suggestions } from "./Suggestions";

type Asked = { question: string; earlier: readonly string[] };

const SETTLED_MS = 400;

/** Keeps the question and not its answer, so that the answer follows an edit to a game opened from it. */
export function AskScreen(): ReactElement {
  const tables = useTables();
  const moment = useMoment();
  const { frame } = useViewport();
  const [asked, setAsked] = useState<Asked>({ question: "", earlier: [] });
  const answer = asked.question ? ask(tables, moment, asked.question, asked.earlier) : null;
  const earlier = answer?.thread ?? asked.earlier;

  // The player's names are gathered while they type, so that the first answer need not wait for them.
  const inFront = useIsFocused();
  useEffect(() => {
    const timer = setTimeout(() => inFront && spellings(tables), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [inFront, tables]);

  function onAsk(question: string): void {
    Keyboard.dismiss();
    setAsked({ question, earlier });
  }

  return (
    <TabPage title="Ask" scroll={false}>
      <View className="pb-3 pt-2" style={frame}>
        <QuestionBox asked={asked} onAsk={onAsk} onClear={() => setAsked({ question: "", earlier })} />
      </View>
      {answer ? (
        <AnswerView key={asked.question} answer={answer} onAsk={onAsk} />
      ) : (
        <Suggestions onAsk={onAsk} />
      )}
    </TabPage>
  );
}
