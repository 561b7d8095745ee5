import type { ReactElement } from "react";

import { Text } from "@/components/ui";

export function Problem({ message }: { message: string | false | undefined }): ReactElement | null {
  return message ? (
    <Text variant="detail" tone="loss" role="alert">
      {message}
    </Text>
  ) : null;
}
