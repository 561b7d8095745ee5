import { clsx } from "clsx";
import { type ReactElement, useRef, useState } from "react";
import { type TextInput, View } from "react-native";

import { Icon, TextBox, Touchable } from "@/components/ui";

import { LONGEST_QUESTION } from "../ask";

type Props = {
  /** A new one takes the place of whatever was typed, as when a suggestion is tapped. */
  asked: { question: string };
  onAsk: (question: string) => void;
  onClear: () => void;
};

export function QuestionBox({ asked, onAsk, onClear }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState({ over: asked, text: asked.question });
  const text = typed.over === asked ? typed.text : asked.question;
  const submit = (): void => onAsk(text.trim());

  function clear(): void {
    onClear();
    input.current?.focus();
  }

  return (
    <View
      className={clsx(
        "flex-row items-center rounded-card border-2 bg-card pr-1.5",
        focused ? "border-brand" : "border-line",
      )}
    >
      <TextBox
        ref={input}
        bare
        label="Your question"
        placeholder="Ask about your games"
        className="min-h-14 min-w-0 flex-1 py-2 pl-4 font-regular text-16"
        value={text}
        onChange={(value) => setTyped({ over: asked, text: value })}
        onSubmitEditing={submit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LONGEST_QUESTION}
        enterKeyHint="search"
        autoCorrect={false}
      />
      {text ? (
        <Touchable label="Clear question" onPress={clear} className="h-11 w-11 items-center justify-center">
          <Icon name="close-circle" tone="muted" size={20} />
        </Touchable>
      ) : null}
      <Touchable
        label="Get answer"
        onPress={submit}
        disabled={!text.trim()}
        className="h-11 w-11 items-center justify-center rounded-full bg-brand"
      >
        <Icon name="arrow-up" tone="on-brand" size={22} />
      </Touchable>
    </View>
  );
}
