import type { ReactElement } from "react";

import { DetailPage, GonePage, Text } from "@/components/ui";

import { useReviewRequest } from "../hooks";

export function ReviewScreen(): ReactElement {
  const request = useReviewRequest();
  if (!request) return <GonePage what="import" />;
  return (
    <DetailPage title="Import review">
      {request.read({}).games.map((game, index) => (
        <Text key={index}>{game.sourceText}</Text>
      ))}
    </DetailPage>
  );
}
