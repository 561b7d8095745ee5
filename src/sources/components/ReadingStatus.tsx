import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { BandCard, Button, Icon, Notice, ProgressBar, Text } from "@/components/ui";
import type { Progress } from "@/readers";
import { PALETTES } from "@/theme";

export function PrivacyPromise(): ReactElement {
  return (
    <BandCard>
      <Text variant="label" tone="gold">
        Any schedule
      </Text>
      <Text variant="heading">Hand over what the league gave you. Laceup picks out your games.</Text>
      <View className="flex-row items-center gap-2">
        <Icon name="lock-closed-outline" tone="muted" size={16} />
        <Text variant="detail" className="flex-1">
          Read on this device. You review it first.
        </Text>
      </View>
    </BandCard>
  );
}

export function ReadingProgress({
  progress,
  onCancel,
}: {
  progress: Progress;
  onCancel: () => void;
}): ReactElement {
  return (
    <View className="w-full max-w-[520px] gap-3 self-center">
      <BandCard>
        <View className="items-center gap-2 py-6">
          <ActivityIndicator aria-hidden size="large" color={PALETTES.dark.gold} />
          <Text variant="heading" role="heading" className="mt-2">
            Reading your schedule
          </Text>
          <Text variant="detail" aria-live="polite" className="text-center">
            {progress.label}
          </Text>
        </View>
        <ProgressBar label="Reading your schedule" fraction={progress.fraction} />
      </BandCard>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}

export function ReadingFailure({ cause, teamId }: { cause: string; teamId?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice tint="loss" title="Couldn't read this schedule" message={cause}>
      <Button
        small
        variant="secondary"
        label="Add a game by hand"
        onPress={() => navigation.navigate("GameEditor", teamId ? { teamId } : undefined)}
      />
    </Notice>
  );
}
