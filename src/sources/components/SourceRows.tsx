import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { attempt, Button, Notice, Row, Rows, Section, useSystem } from "@/components/ui";
import { usePhotos } from "@/highlights/hooks";
import type { PickedFile } from "@/lib/files";
import { LIMITS } from "@/readers";
import { useScanner } from "@/scans/hooks";

export type TextSource = "address" | "paste";

type Props = {
  teamId?: string;
  onFiles: (files: PickedFile[]) => void;
  onText: (source: TextSource) => void;
};

export function SourceRows({ teamId, onFiles, onText }: Props): ReactElement {
  const navigation = useNavigation();
  const { pickFile, openSystemSettings } = useSystem();
  const { pickPictures } = usePhotos();
  const canScan = useScanner() !== null;
  const [photosDenied, setPhotosDenied] = useState(false);

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (file) onFiles([file]);
  }

  async function choosePictures(): Promise<void> {
    const pictures = await pickPictures({ most: LIMITS.pictures });
    setPhotosDenied(pictures === "denied");
    if (pictures !== "denied" && pictures.length > 0) onFiles(pictures);
  }

  return (
    <>
      <Section label="From the league">
        {photosDenied && (
          <Notice
            title="Laceup can't see your photos"
            message="Allow it, or save the screenshot as a file and choose that."
          >
            <Button small variant="secondary" label="Open system settings" onPress={openSystemSettings} />
          </Notice>
        )}
        <Rows>
          <Row
            icon="document-text-outline"
            title="Choose a file"
            detail={
              canScan
                ? "PDF, spreadsheet or calendar"
                : "Spreadsheet or calendar. This device can't read PDFs."
            }
            onPress={() => attempt(chooseFile(), "Couldn't open that file.")}
          />
          <Row
            icon="images-outline"
            tint={canScan ? "brand" : "muted"}
            title="Screenshots or photos"
            detail={canScan ? `One, or up to ${LIMITS.pictures}` : "This device can't read pictures."}
            onPress={canScan ? () => attempt(choosePictures(), "Couldn't open your photos.") : undefined}
          />
          <Row
            icon="globe-outline"
            title="Web page or calendar link"
            detail="Or share it from your browser"
            onPress={() => onText("address")}
          />
          <Row
            icon="clipboard-outline"
            title="Paste a table or list"
            detail="From an email or a group chat"
            onPress={() => onText("paste")}
          />
        </Rows>
      </Section>
      <Section label="In your own words">
        <Rows>
          <Row
            icon="chatbox-ellipses-outline"
            tint="gold"
            title="Type a schedule"
            detail="A season in one sentence"
            onPress={() => navigation.navigate("TypeSchedule", teamId ? { teamId } : undefined)}
          />
        </Rows>
      </Section>
    </>
  );
}
