import { type ReactElement, useState } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { attempt, Button, Notice, Sheet, Text } from "@/components/ui";
import { usePalette } from "@/theme/hooks";

import { useSync } from "../hooks";
import { linkOf } from "../keys";

type Props = { code: string; onClose: () => void };

const inGroups = (code: string): string => code.replace(/.{6}(?!$)/g, "$& ");

export function LinkCodeSheet({ code, onClose }: Props): ReactElement {
  const sync = useSync();
  const { band, white } = usePalette();
  const [copied, setCopied] = useState(false);
  const copy = async (): Promise<void> =>
    setCopied(await attempt(sync.copyText(code), "Couldn't copy the code. Select it and copy it by hand."));
  return (
    <Sheet
      title="Link a device"
      message="Scan this with your other device's camera, or paste the code there under Sync › Enter a code."
      onClose={onClose}
      footer={
        <Button
          icon={copied ? "checkmark" : "copy-outline"}
          label={copied ? "Copied" : "Copy code"}
          onPress={copy}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label="QR code that links a device"
        className="self-center rounded-card border border-line bg-white p-[20px]"
      >
        <QRCode value={linkOf(code)} size={180} ecl="L" color={band} backgroundColor={white} />
      </View>
      <View tabIndex={0} className="rounded-control border border-line bg-card px-3 py-2.5">
        <Text selectable variant="caption" tone="ink" className="max-w-72 self-center text-center">
          {inGroups(code)}
        </Text>
      </View>
      <Notice
        icon="lock-closed"
        title="Keep it to yourself"
        message="Anyone with this code can read and change your games."
      />
    </Sheet>
  );
}
