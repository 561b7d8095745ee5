import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "../controls/Button";
import { Notice } from "../Notice";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  message?: string;
  /** Closing asks first while this holds. */
  unsaved: boolean;
  saveLabel: string;
  onSave: () => unknown;
  onDelete?: () => unknown;
  onClose: () => void;
  children: ReactNode;
};

export function FormSheet({ unsaved, saveLabel, onSave, onDelete, onClose, ...sheet }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const footer = asking ? (
    <Notice title="Discard your changes?" icon="help-circle">
      <View className="flex-row gap-3">
        <Button small variant="secondary" label="Discard" onPress={onClose} className="flex-1" />
        <Button
          small
          variant="secondary"
          label="Keep editing"
          onPress={() => setAsking(false)}
          className="flex-1"
        />
      </View>
    </Notice>
  ) : (
    <View className="flex-row gap-3">
      {onDelete && <Button variant="danger" label="Delete" onPress={onDelete} />}
      <Button label={saveLabel} onPress={onSave} className="flex-1" />
    </View>
  );
  return <Sheet {...sheet} footer={footer} onClose={unsaved ? () => setAsking(true) : onClose} />;
}
