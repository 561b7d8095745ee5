/** A file that the player chose. Its size is known before it is read, so that a huge one can be refused. */
export type PickedFile = {
  name: string;
  mimeType: string | null;
  size: number;
  read: () => Promise<Uint8Array>;
};

export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array };
